import { router } from 'expo-router';

import { useNotificationResponses } from '@/state/reminders/useNotificationResponses';

import { useCompleteOccurrence } from './useCompleteReminder';
import { getBatchPath } from '../common/navigation';

/** Opens the batch of a tapped notification. Batch Detail explains a batch that is deleted. */
export function NotificationResponder() {
  const completeOccurrence = useCompleteOccurrence();
  useNotificationResponses(async ({ action, notification }) => {
    router.navigate(getBatchPath(notification.batchId, undefined, { tab: 'reminders' }));
    if (action === 'done') await completeOccurrence(notification);
  });
  return null;
}
