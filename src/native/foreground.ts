import {AppState} from 'react-native';

/** A system dialog closing counts too, so a listener must be safe at any time. */
export function onForeground(listener: () => void) {
  const subscription = AppState.addEventListener('change', status => {
    if (status === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}
