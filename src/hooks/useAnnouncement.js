import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a screen reader speak `text` whenever it changes. */
export const useAnnouncement = text => {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
};
