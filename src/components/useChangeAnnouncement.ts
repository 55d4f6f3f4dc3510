import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Announces `text` to screen readers when it changes. Native Text ignores `aria-live`. */
export function useChangeAnnouncement(text: string | undefined) {
  const previousText = useRef(text);
  useEffect(() => {
    if (text && text !== previousText.current) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    previousText.current = text;
  }, [text]);
}
