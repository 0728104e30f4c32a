import type { ReminderRule } from '@/lib/model';
export function useCompleteReminder() {
  return (_rule: ReminderRule) => {};
}
