import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` on mount and on each change, unless its screen is hidden. */
export function useAnnouncement(message: string | null | undefined): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const isHidden = navigation?.isFocused() === false;
    if (message && !isHidden) AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation]);
}
