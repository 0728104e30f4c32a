/** An instant in UTC, as `Date.toISOString` writes it. Such strings sort chronologically. */
export type IsoDateTime = string;
/** A calendar date, `yyyy-MM-dd`, that does not shift with the time zone. */
export type LocalDate = string;

export const KINDS = ['cheese', 'charcuterie'] as const;
export type Kind = (typeof KINDS)[number];

export const STAGES = ['prep', 'aging', 'ready', 'finished'] as const;
export type Stage = (typeof STAGES)[number];

export const TASKS = ['turn', 'wash_rind', 'weigh', 'check_humidity', 'custom'] as const;
export type Task = (typeof TASKS)[number];

export const ADJUSTMENT_TYPES = ['cut', 'coating'] as const;
export type AdjustmentType = (typeof ADJUSTMENT_TYPES)[number];

export const TEMP_UNITS = ['C', 'F'] as const;
export type TempUnit = (typeof TEMP_UNITS)[number];

export const WEIGHT_UNITS = ['g', 'kg', 'oz', 'lb_oz'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const ENTITLEMENTS = ['free', 'pro', 'lifetime'] as const;
export type Entitlement = (typeof ENTITLEMENTS)[number];

export interface Batch {
  id: string;
  name: string;
  kind: Kind;
  stage: Stage;
  recipeId: string | null;
  initialWeightG: number | null;
  /** When `initialWeightG` was measured; null means at the start of `startedAt`. */
  baselineAt: IsoDateTime | null;
  targetLossPct: number | null;
  /** Counted from the move to aging. */
  targetAgeDays: number | null;
  startedAt: LocalDate;
  stageChangedAt: IsoDateTime;
  notes: string;
  rating: number | null;
  tastingNote: string;
  createdAt: IsoDateTime;
  updatedAt: IsoDateTime;
}

export interface StageEvent {
  id: string;
  batchId: string;
  fromStage: Stage | null;
  toStage: Stage;
  at: IsoDateTime;
}

export interface Reading {
  id: string;
  batchId: string;
  takenAt: IsoDateTime;
  /** Insertion order among the readings and adjustments of the batch; breaks ties in time. */
  sequence: number;
  tempC: number | null;
  humidityPct: number | null;
  weightG: number | null;
  ph: number | null;
  note: string;
}

export interface WeightAdjustment {
  id: string;
  batchId: string;
  type: AdjustmentType;
  takenAt: IsoDateTime;
  sequence: number;
  weightBeforeG: number;
  weightAfterG: number;
  note: string;
}

export interface JournalNote {
  id: string;
  batchId: string;
  writtenAt: IsoDateTime;
  text: string;
}

export interface ReminderRule {
  id: string;
  batchId: string;
  task: Task;
  customText: string | null;
  nextAt: IsoDateTime;
  /** `HH:mm` in the current time zone of the phone. */
  timeOfDay: string;
  repeatDays: number | null;
  /** The last date with an occurrence. */
  endsOn: LocalDate | null;
  copyToCalendar: boolean;
  notificationId: string | null;
  calendarEventId: string | null;
  active: boolean;
  /** Made inactive by finishing the batch, so Reopen may resume it. */
  isPaused: boolean;
}

/** Part of the batch's record, so it keeps its task when its rule is edited or deleted. */
export interface ReminderCompletion extends Pick<ReminderRule, 'batchId' | 'task' | 'customText'> {
  id: string;
  ruleId: string | null;
  occurrenceAt: IsoDateTime;
  completedAt: IsoDateTime;
}

export type TaskCount = Pick<ReminderRule, 'task' | 'customText'> & { completionCount: number };

export interface ReminderTemplate {
  task: Task;
  customText: string | null;
  /** Days from the start date of the batch to the first occurrence. */
  offsetDays: number;
  repeatDays: number | null;
  /** Days from the start date to the last day. Absent when the reminder has no last day. */
  endOffsetDays?: number;
}

export interface Recipe {
  id: string;
  name: string;
  kind: Kind;
  targetLossPct: number | null;
  targetAgeDays: number | null;
  body: string;
  defaultReminders: ReminderTemplate[];
  createdAt: IsoDateTime;
  updatedAt: IsoDateTime;
}

/** The settings that SQLite stores. */
export interface Settings {
  tempUnit: TempUnit;
  weightUnit: WeightUnit;
  appLockEnabled: boolean;
  calendarId: string | null;
  disclaimerAcceptedAt: IsoDateTime | null;
}

export interface DeviceLocale {
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  decimalSeparator: '.' | ',';
  uses24HourClock: boolean;
  tempUnit: TempUnit;
  weightUnit: WeightUnit;
}
