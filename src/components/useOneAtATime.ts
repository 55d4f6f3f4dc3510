import {useCallback, useRef} from 'react';

/**
 * Drops taps while an earlier one is at work, and for `restMs` afterwards.
 * A disabled button is not enough: it is drawn a frame too late.
 */
export function useOneAtATime() {
  const busy = useRef(false);
  return useCallback(async (work: () => unknown, restMs = 0) => {
    if (busy.current) {
      return;
    }
    busy.current = true;
    try {
      await work();
    } finally {
      setTimeout(() => (busy.current = false), restMs);
    }
  }, []);
}
