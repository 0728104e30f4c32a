import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './TextField';

const ERROR = 'Humidity must be 0–100';

function renderInvalidField() {
  render(<TextField label="Humidity" value="176" onChangeText={jest.fn()} error={ERROR} />);
}

it('shows the error and keeps the value', () => {
  renderInvalidField();

  expect(screen.getByRole('alert')).toHaveTextContent(ERROR);
  expect(screen.getByLabelText('Humidity')).toHaveDisplayValue('176');
});

it('announces the error', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  renderInvalidField();

  expect(announce.mock.calls).toEqual([[ERROR]]);
});

it('hides the copy of a hero value from screen readers', () => {
  render(
    <TextField label="Weight" variant="hero" value="1150" suffix="g" onChangeText={jest.fn()} />,
  );

  expect(screen.getByText('g')).toBeVisible();
  expect(screen.queryByText('1150')).toBeNull();
});
