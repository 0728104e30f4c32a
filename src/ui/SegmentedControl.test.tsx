import { fireEvent, render, screen } from '@testing-library/react-native';

import { SegmentedControl } from './SegmentedControl';

const OPTIONS = [
  { value: 'cheese', label: 'Cheese' },
  { value: 'charcuterie', label: 'Charcuterie' },
];

function renderControl(role?: 'tablist') {
  const onChange = jest.fn();
  render(
    <SegmentedControl
      label="Kind"
      role={role}
      options={OPTIONS}
      value="cheese"
      onChange={onChange}
    />,
  );
  return onChange;
}

it('reports the value of the pressed option', () => {
  const onChange = renderControl();

  fireEvent.press(screen.getByRole('radio', { name: 'Charcuterie', checked: false }));

  expect(onChange).toHaveBeenCalledWith('charcuterie');
});

it('reports no change for the selected option', () => {
  const onChange = renderControl();

  fireEvent.press(screen.getByRole('radio', { name: 'Cheese', checked: true }));

  expect(onChange).not.toHaveBeenCalled();
});

it('exposes the options as tabs with role tablist', () => {
  renderControl('tablist');

  expect(screen.getByRole('tab', { name: 'Cheese' })).toBeSelected();
});
