import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardHeight} from './useKeyboardHeight';

/** Returns the bottom safe-area inset, or 0 while the keyboard covers that area. */
export function useBottomInset() {
  const {bottom} = useSafeAreaInsets();
  return useKeyboardHeight() > 0 ? 0 : bottom;
}
