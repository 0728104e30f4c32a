import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

it.each(['primary', 'link'] as const)(
  'calls onPress without the event for variant %s',
  (variant) => {
    const onPress = jest.fn();
    render(<Button label="Save" variant={variant} onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }), { nativeEvent: {} });

    expect(onPress.mock.calls).toEqual([[]]);
  },
);

it.each([{ isBusy: true }, { disabled: true }])('ignores a press with %j', (props) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...props} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});
