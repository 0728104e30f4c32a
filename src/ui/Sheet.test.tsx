import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Sheet, type SheetProps } from './Sheet';
import { TextField } from './TextField';

const DISCARD_PROMPT = {
  title: 'Discard changes?',
  message: 'What you typed will be lost.',
  keepLabel: 'Keep editing',
  discardLabel: 'Discard',
};

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockClear();
});

function renderSheet(props: Partial<SheetProps> = {}) {
  const onClose = jest.fn();
  render(
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <Sheet title="Add reading" closeLabel="Close" onClose={onClose} {...props}>
        <TextField label="Weight" value="1150" onChangeText={jest.fn()} />
      </Sheet>
    </SafeAreaInsetsContext>,
  );
  return onClose;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Returns true when a handler consumed the event. */
function pressBack(): boolean {
  let isConsumed = false;
  act(() => {
    isConsumed = jest
      .mocked(BackHandler.addEventListener)
      .mock.calls.some(([, handler]) => handler({ type: 'hardwareBackPress', timeStamp: 0 }));
  });
  return isConsumed;
}

describe.each([
  ['the close button', () => pressButton('Close')],
  ['the backdrop', () => fireEvent.press(screen.getByTestId('sheet-backdrop'))],
  ['Android back', pressBack],
])('dismissal by %s', (_name, dismissSheet) => {
  it('calls onClose', () => {
    const onClose = renderSheet();

    dismissSheet();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('asks first when discardPrompt is given', () => {
    const onClose = renderSheet({ discardPrompt: DISCARD_PROMPT });

    dismissSheet();

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeVisible();
    expect(onClose).not.toHaveBeenCalled();
  });
});

it('calls onClose when the discard is confirmed', () => {
  const onClose = renderSheet({ discardPrompt: DISCARD_PROMPT });
  pressButton('Close');

  pressButton('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it.each([
  ['the keep button', () => pressButton('Keep editing')],
  ['Android back', pressBack],
])('returns from the prompt to the form by %s', (_name, cancelPrompt) => {
  const onClose = renderSheet({ discardPrompt: DISCARD_PROMPT });
  pressButton('Close');

  cancelPrompt();

  expect(screen.queryByText('Discard changes?')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
});

it('does not consume Android back while isActive is false', () => {
  const onClose = renderSheet({ isActive: false });

  expect(pressBack()).toBe(false);
  expect(onClose).not.toHaveBeenCalled();
});

it('has no close button without onClose', () => {
  renderSheet({ onClose: undefined });

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});
