import {useSyncExternalStore} from 'react';
import {Keyboard} from 'react-native';

function subscribeToKeyboard(onChange: () => void) {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach(listener => listener.remove());
}

function getKeyboardHeight() {
  return Keyboard.isVisible() ? Keyboard.metrics()?.height ?? 0 : 0;
}

/** Returns the height of the on-screen keyboard, or 0 while it is hidden. */
export const useKeyboardHeight = () =>
  useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);
