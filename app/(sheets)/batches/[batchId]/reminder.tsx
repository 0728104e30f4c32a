import { useLocalSearchParams } from 'expo-router';

import { ReminderSheet } from '@/components/reminders/ReminderSheet';

export default function ReminderRoute() {
  const parameters = useLocalSearchParams<{ batchId: string; ruleId?: string; task?: string }>();
  return <ReminderSheet {...parameters} />;
}
