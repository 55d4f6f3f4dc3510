import {useEffect, useRef} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Android's back key closes the overlay that opened last, before any screen. */
export function useBackKey(onBack: () => void) {
  // Subscribing once keeps the overlays in the order in which they opened.
  const latest = useRef(onBack);
  useEffect(() => {
    latest.current = onBack;
  });
  useEffect(() => {
    if (Platform.OS === 'android') {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        latest.current();
        return true;
      });
      return () => listener.remove();
    }
  }, []);
}
