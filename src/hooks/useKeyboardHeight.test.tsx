import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Keyboard } from 'react-native';

import { useKeyboardHeight } from './useKeyboardHeight';

const KEYBOARD_HEIGHT = 300;

function emitKeyboardEvents(...eventNames: string[]) {
  const screenY = Dimensions.get('window').height - KEYBOARD_HEIGHT;
  const event = { duration: 0, endCoordinates: { screenY, height: KEYBOARD_HEIGHT } };
  act(() => eventNames.forEach((eventName) => DeviceEventEmitter.emit(eventName, event)));
}

beforeEach(() => {
  // Loads the module, which tracks the keyboard from then on.
  Keyboard.isVisible();
  emitKeyboardEvents('keyboardDidHide');
});

it('follows a keyboard that opens', () => {
  const { result } = renderHook(useKeyboardHeight);

  emitKeyboardEvents('keyboardWillShow', 'keyboardDidShow');

  expect(result.current).toBe(KEYBOARD_HEIGHT);
});

it('counts a keyboard that was open before the mount', () => {
  emitKeyboardEvents('keyboardWillShow', 'keyboardDidShow');

  expect(renderHook(useKeyboardHeight).result.current).toBe(KEYBOARD_HEIGHT);
});

it('returns to 0 when the keyboard closes', () => {
  emitKeyboardEvents('keyboardWillShow', 'keyboardDidShow');
  const { result } = renderHook(useKeyboardHeight);

  emitKeyboardEvents('keyboardDidHide');

  expect(result.current).toBe(0);
});
