import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { t } from '@/i18n';

import { APP_URL } from './appUrl';
import type { BatchSummary } from './batchSummary';
import { countCalendarDays, toDate } from './dates';
import type { Formatter } from './formatter';
import type { IsoDateTime, Kind } from './model';
import { joinParts } from './recordText';
import { formatDueText, getTaskName } from './reminderText';

export const MAX_WIDGET_BATCH_COUNT = 3;

// iOS stores these values in a property list, which cannot hold null. An absent text is ''.

export interface WidgetRow {
  url: string;
  name: string;
  kind: Kind;
  /** "27.4%". */
  lossText: string;
  /** "of 35%", or "weight loss" without a target. */
  lossCaption: string;
  /** "Weigh in". */
  taskName: string;
  /** "Tomorrow, 18:00". */
  dueText: string;
  /** `taskName` and `dueText` on one line. */
  taskText: string;
  accessibilityLabel: string;
}

export interface WidgetContent {
  title: string;
  /** Opened by a tap outside the rows. */
  url: string;
  /** Replaces `rows` when there are none. */
  message: string;
  rows: WidgetRow[];
}

interface WidgetEntry {
  startMs: number;
  content: WidgetContent;
}

/** What the widgets show from now on, oldest entry first. The last entry never goes out of date. */
export type WidgetSnapshot = [WidgetEntry, ...WidgetEntry[]];

interface WidgetSource {
  /** The aging batches to show, in order. */
  batches: BatchSummary[];
  isPaid: boolean;
  formatter: Formatter;
  now: Date;
}

/** Names the date of an overdue task, because a count of days would need an entry for each day. */
function formatWidgetDueText(nextAt: IsoDateTime, formatter: Formatter, now: Date): string {
  return countCalendarDays(nextAt, now) > 0
    ? t('reminders.dueSince', { time: formatter.formatDate(nextAt, now) })
    : formatDueText(nextAt, formatter, now);
}

/** When the due text changes: to "Tomorrow", to "Today", to "Due since 18:00", and to a date. */
function listDueTextChanges(nextAt: IsoDateTime): number[] {
  const dueAt = toDate(nextAt);
  const midnights = [-1, 0, 1].map((dayOffset) => startOfDay(addDays(dueAt, dayOffset)));
  return [...midnights, dueAt].map((date) => date.getTime());
}

function createRow(batch: BatchSummary, formatter: Formatter, now: Date): WidgetRow {
  const { id, name, kind, nextRule, targetLossPct } = batch;
  const lossPct = batch.weightStatus?.lossPct ?? null;
  const lossText = formatter.formatLoss(lossPct);
  const targetText =
    targetLossPct === null
      ? null
      : t('widgets.target', { target: formatter.formatPct(targetLossPct) });
  const taskName = nextRule ? getTaskName(nextRule) : t('widgets.noTask');
  const dueText = nextRule ? formatWidgetDueText(nextRule.nextAt, formatter, now) : '';
  const spokenLoss =
    lossPct === null ? t('widgets.noLoss') : joinParts([lossText, targetText], ' ');
  return {
    url: `${APP_URL}batches/${id}`,
    name,
    kind,
    lossText,
    lossCaption: targetText ?? t('widgets.loss'),
    taskName,
    dueText,
    taskText: joinParts([taskName, dueText]),
    accessibilityLabel: joinParts(
      [name, `${t('widgets.loss')} ${spokenLoss}`, taskName, dueText],
      ', ',
    ),
  };
}

export function createMessageContent(message: string, url = APP_URL): WidgetContent {
  return { title: t('common.appName'), url, message, rows: [] };
}

/** What a widget shows at `now`. */
export function createWidgetContent({
  batches,
  isPaid,
  formatter,
  now,
}: WidgetSource): WidgetContent {
  if (!isPaid) {
    return createMessageContent(t('widgets.upgrade'), `${APP_URL}paywall?feature=widgets`);
  }
  if (batches.length === 0) return createMessageContent(t('widgets.empty'));
  const rows = batches.map((batch) => createRow(batch, formatter, now));
  return { ...createMessageContent(''), rows };
}

export function createWidgetSnapshot(source: WidgetSource): WidgetSnapshot {
  const nowMs = source.now.getTime();
  const changeTimes = (source.isPaid ? source.batches : [])
    .flatMap(({ nextRule }) => (nextRule ? listDueTextChanges(nextRule.nextAt) : []))
    .filter((changeMs) => changeMs > nowMs)
    .sort((firstMs, secondMs) => firstMs - secondMs);

  function createEntry(startMs: number): WidgetEntry {
    return { startMs, content: createWidgetContent({ ...source, now: new Date(startMs) }) };
  }
  return [createEntry(nowMs), ...[...new Set(changeTimes)].map(createEntry)];
}

/** The content of the entry in effect at `now`; of the first entry if the clock was set back. */
export function getCurrentContent(snapshot: WidgetSnapshot, now: Date): WidgetContent {
  const startedEntries = snapshot.filter(({ startMs }) => startMs <= now.getTime());
  return (startedEntries.at(-1) ?? snapshot[0]).content;
}
