import { fireEvent, render, screen } from '@testing-library/react-native';

import { RatingInput } from './RatingInput';

it.each([
  ['5 stars', 5],
  ['3 stars', null],
])('with value 3, a press on "%s" reports %s', (name, expectedValue) => {
  const onChange = jest.fn();
  render(
    <RatingInput
      label="Rating"
      value={3}
      onChange={onChange}
      getStarLabel={(rating) => `${rating} stars`}
    />,
  );

  fireEvent.press(screen.getByRole('radio', { name }));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
