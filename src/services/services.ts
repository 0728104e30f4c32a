import type { ComponentType } from 'react';

import type { DeviceLocale } from '@/lib/model';
import type { SqlConnection } from '@/lib/sqlConnection';

import type { AuthenticationService } from './authentication/authenticationService';
import type { BillingService } from './billing/billingService';
import type { CalendarService } from './calendar/calendarService';
import type { Clock } from './clock';
import type { DateTimePickerProps } from './DateTimePicker';
import type { KeyValueStore } from './keyValueStore';
import type { ReminderScheduler } from './notifications/reminderScheduler';
import type { PdfService } from './pdf/pdfService';
import type { WidgetPublisher } from './widgets/widgetPublisher';

/** Everything that the app needs from the device. An entry point builds it. */
export interface Services {
  connectDatabase(): Promise<SqlConnection>;
  createId(): string;
  keyValueStore: KeyValueStore;
  clock: Clock;
  locale: DeviceLocale;
  billing: BillingService;
  scheduler: ReminderScheduler;
  calendar: CalendarService;
  authentication: AuthenticationService;
  pdf: PdfService;
  widgets: WidgetPublisher;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
