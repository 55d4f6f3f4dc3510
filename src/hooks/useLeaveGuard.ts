import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useOverlays} from '../components/overlays/useOverlays';

/**
 * Asks before a screen with unsaved edits is left, by button, swipe or key.
 * Returns a way to leave unasked, for after a save or a delete.
 */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const {confirmDiscard} = useOverlays();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({data}) => {
    if (released.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return (leave = () => navigation.goBack()) => {
    released.current = true;
    leave();
  };
}
