import { render, screen } from '@testing-library/react-native';

import { ProgressBar } from './ProgressBar';

it.each([
  [0.783, 78],
  [1.2, 100],
  [-0.1, 0],
  [NaN, 0],
])('exposes fraction %s as %i percent', (fraction, expectedPercent) => {
  render(<ProgressBar label="Weight loss" fraction={fraction} />);

  expect(screen.getByRole('progressbar', { name: 'Weight loss' })).toHaveAccessibilityValue({
    now: expectedPercent,
  });
});
