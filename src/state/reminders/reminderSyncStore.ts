import { createStore, type StoreApi } from 'zustand';

export type CalendarFailure = 'denied' | 'noCalendar' | 'rejected';

/** The outcome of the latest reconciliation of notifications and calendar events. */
export interface ReminderSyncState {
  /** True when an active rule exists and the phone does not allow notifications. */
  isPermissionDenied: boolean;
  hasSchedulerFailure: boolean;
  calendarFailure: CalendarFailure | null;
  /** Each increment starts a reconciliation. */
  retryCount: number;
}

export function createReminderSyncStore(): StoreApi<ReminderSyncState> {
  return createStore<ReminderSyncState>(() => ({
    isPermissionDenied: false,
    hasSchedulerFailure: false,
    calendarFailure: null,
    retryCount: 0,
  }));
}
