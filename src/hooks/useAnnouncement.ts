import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` when it appears or changes. VoiceOver and TalkBack do not for role alert. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
