import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PickerField } from './PickerField';

const OPTIONS = [
  { value: 'turn', label: 'Turn the wheel' },
  { value: 'weigh', label: 'Weigh in' },
];

it('starts collapsed only on iOS', () => {
  render(<PickerField label="Task" options={OPTIONS} value="turn" onChange={jest.fn()} />);

  expect(screen.UNSAFE_queryByType(Picker) === null).toBe(Platform.OS === 'ios');
});

it('reports the selected value without its index', () => {
  const onChange = jest.fn();
  render(<PickerField label="Task" options={OPTIONS} value="turn" onChange={onChange} />);
  if (Platform.OS === 'ios')
    fireEvent.press(screen.getByRole('button', { name: 'Task, Turn the wheel' }));

  fireEvent(screen.getByLabelText('Task'), 'valueChange', 'weigh', 1);

  expect(onChange.mock.calls).toEqual([['weigh']]);
});
