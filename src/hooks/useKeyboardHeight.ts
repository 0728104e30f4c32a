import { useEffect, useState } from 'react';
import { Keyboard, type KeyboardEvent, Platform, useWindowDimensions } from 'react-native';

const EVENT_NAMES =
  Platform.OS === 'ios'
    ? ({ show: 'keyboardWillShow', hide: 'keyboardWillHide' } as const)
    : ({ show: 'keyboardDidShow', hide: 'keyboardDidHide' } as const);

/**
 * How much of the window the keyboard covers. Unlike KeyboardAvoidingView, it counts a keyboard that
 * is already open at mount, for which Android sends no further event.
 */
export function useKeyboardHeight(): number {
  const { height: windowHeight } = useWindowDimensions();
  const [keyboardTop, setKeyboardTop] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined,
  );

  useEffect(() => {
    function moveKeyboard(event: KeyboardEvent, top: number | undefined) {
      Keyboard.scheduleLayoutAnimation(event);
      setKeyboardTop(top);
    }
    const subscriptions = [
      Keyboard.addListener(EVENT_NAMES.show, (event) =>
        moveKeyboard(event, event.endCoordinates.screenY),
      ),
      Keyboard.addListener(EVENT_NAMES.hide, (event) => moveKeyboard(event, undefined)),
      // A sheet that mounts while the keyboard is closing has missed keyboardWillHide.
      Keyboard.addListener('keyboardDidHide', () => setKeyboardTop(undefined)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // iOS reports screenY 0 with the accessibility setting "Prefer Cross-Fade Transitions".
  return keyboardTop ? Math.max(windowHeight - keyboardTop, 0) : 0;
}
