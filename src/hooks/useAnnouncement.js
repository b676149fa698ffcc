import {createContext, useContext, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** True for the screens that the lock covers. */
export const UnderLockContext = createContext(false);

/** Has a screen reader speak `text` whenever it changes. Under the lock it waits for the unlock. */
export const useAnnouncement = text => {
  const spokenText = useContext(UnderLockContext) ? null : text;
  useEffect(() => {
    if (spokenText) {
      AccessibilityInfo.announceForAccessibility(spokenText);
    }
  }, [spokenText]);
};
