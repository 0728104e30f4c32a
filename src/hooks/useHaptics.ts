import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import { useTheme } from './useTheme';

async function playFeedback(triggerFeedback: () => Promise<void>) {
  try {
    await triggerFeedback();
  } catch {
    // A device without a haptic engine must not fail the action that the feedback confirms.
  }
}

const enabledHaptics = {
  playSelection: () => void playFeedback(selectionAsync),
  playSuccess: () => void playFeedback(() => notificationAsync(NotificationFeedbackType.Success)),
};

const disabledHaptics = { playSelection: () => {}, playSuccess: () => {} };

export function useHaptics(): { playSelection: () => void; playSuccess: () => void } {
  return useTheme().hapticsEnabled ? enabledHaptics : disabledHaptics;
}
