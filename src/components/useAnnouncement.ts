import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a screen reader say this when it appears or changes. iOS has no live regions. */
export function useAnnouncement(words: string | null | undefined) {
  useEffect(() => {
    if (words) {
      AccessibilityInfo.announceForAccessibility(words);
    }
  }, [words]);
}
