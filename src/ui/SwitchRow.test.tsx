import { fireEvent, render, screen } from '@testing-library/react-native';

import { SwitchRow } from './SwitchRow';

it.each([true, false])('reports the inverse of value %s', (value) => {
  const onChange = jest.fn();
  render(<SwitchRow title="App lock" value={value} onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'App lock', checked: value }));

  expect(onChange).toHaveBeenCalledWith(!value);
});
