export interface ReminderScheduler {}
