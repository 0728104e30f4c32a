import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsContentHidden } from './useIsContentHidden';

/** Announces `message` when it appears or changes. VoiceOver and TalkBack do not for role alert. */
export function useAnnouncement(message: string | undefined): void {
  const isHidden = useIsContentHidden();
  useEffect(() => {
    if (message && !isHidden) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isHidden]);
}
