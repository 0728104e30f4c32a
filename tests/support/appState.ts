import { AppState } from 'react-native';

const listeners = new Set();

export function resetAppState() {
  listeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener = (eventName, listener) => {
    if (eventName === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

/** In a screen test, call it inside `act`. */
export function emitAppState(status: 'active' | 'inactive' | 'background') {
  AppState.currentState = status;
  for (const listener of [...listeners]) listener(status);
}
