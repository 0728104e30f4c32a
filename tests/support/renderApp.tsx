import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import '@/i18n';
import { ServicesContext } from '@/state/useApp';

const SETTLE_STEP_MS = 20;
const SETTLE_STEP_COUNT = 12;

/** Lets queries, writes and screen transitions finish. It advances the fake clock by 240 ms. */
export async function settleApp() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS));
  }
}

/** Launches the real routes on `device`. To relaunch, call `screen.unmount()` and then this again. */
export async function renderApp(device, initialUrl = '/') {
  const result = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={device}>{children}</ServicesContext>,
  });
  await settleApp();
  return result;
}

export async function pressByRole(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

export async function typeText(label: string | RegExp, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** `text` is "yyyy-MM-dd" or "yyyy-MM-dd HH:mm", as the stand-in picker expects. */
export async function pickDate(label: string, text: string) {
  const fieldName = new RegExp(`^${label},`);
  await pressButton(fieldName);
  await typeText('Picker value', text);
  await pressButton(fieldName);
}

/** Chooses `value` in a PickerField, which iOS shows only after a press. */
export async function pickOption(label: string, value: string) {
  const fieldButton = screen.queryByRole('button', { name: new RegExp(`^${label},`) });
  if (fieldButton) fireEvent.press(fieldButton);
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .findLast(({ props }) => props.accessibilityLabel === label);
  await act(async () => picker.props.onValueChange(value));
  await settleApp();
}
