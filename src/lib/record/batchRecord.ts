import { t } from '@/i18n';

import { getExtent } from '../chartGeometry';
import { createCurves, formatCurveValue, hasEnoughPoints } from '../curves';
import type { Formatter } from '../formatter';
import { RATING_RANGE } from '../limits';
import type { Batch, Recipe, ReminderTemplate } from '../model';
import { getStageEventName, joinParts } from '../recordText';
import { getTaskName } from '../reminderText';
import { getStageEventDate } from '../stages';
import { createCover, formatTargetAge, formatTargetLoss } from './recordCover';
import type {
  BatchRecord,
  RecordChart,
  RecordEntry,
  RecordSection,
  RecordSource,
} from './recordModel';
import { createAdjustmentTable, createReadingTable, formatDateTime } from './recordTables';

function listTastingEntries({ rating, tastingNote }: Batch): RecordEntry[] {
  if (rating === null) return tastingNote ? [{ heading: '', text: tastingNote }] : [];
  const stars = '★'.repeat(rating).padEnd(RATING_RANGE.max, '☆');
  return [
    { heading: `${stars} ${t('journal.tasting.ratingValue', { rating })}`, text: tastingNote },
  ];
}

function formatReminderTemplate(template: ReminderTemplate): string {
  const values = { task: getTaskName(template), day: template.offsetDays };
  const { repeatDays, endOffsetDays } = template;
  if (repeatDays === null) return t('pdf.reminderOnce', values);
  const schedule = t('pdf.reminderRepeat', { ...values, count: repeatDays });
  return endOffsetDays === undefined
    ? schedule
    : t('pdf.reminderUntil', { schedule, day: endOffsetDays });
}

function listRecipeEntries(recipe: Recipe, formatter: Formatter): RecordEntry[] {
  const { name, kind, targetLossPct, targetAgeDays, body, defaultReminders } = recipe;
  const summary = joinParts([
    t(`common.kinds.${kind}`),
    targetLossPct !== null && formatTargetLoss(targetLossPct, formatter),
    targetAgeDays !== null && formatTargetAge(targetAgeDays),
  ]);
  const reminders = defaultReminders.map(formatReminderTemplate).join('\n');
  return [
    { heading: name, text: summary },
    { heading: t('pdf.recipeBody'), text: body },
    { heading: t('pdf.recipeReminders'), text: reminders },
  ].filter(({ text }) => text !== '');
}

function listCharts({ batch, readings }: RecordSource, formatter: Formatter): RecordChart[] {
  return createCurves(batch, readings, formatter)
    .filter(hasEnoughPoints)
    .map((curve) => {
      const [min, max] = getExtent(curve.points.map(({ y }) => y));
      const lowest = formatCurveValue(curve, min);
      const highest = formatCurveValue(curve, max);
      return { curve, range: min === max ? lowest : t('pdf.curveRange', { lowest, highest }) };
    });
}

/**
 * Sections without content are left out. `itemLimit` shortens the journal and the tables, so that
 * the preview does not format rows that it does not show.
 */
export function createBatchRecord(
  source: RecordSource,
  formatter: Formatter,
  now: Date,
  itemLimit = Infinity,
): BatchRecord {
  const { batch, stageEvents, readings, adjustments, journalNotes, taskCounts, recipe } = source;
  const countOmitted = (items: unknown[]) => Math.max(0, items.length - itemLimit);

  const sections: RecordSection[] = [
    {
      type: 'facts',
      title: t('pdf.sections.stages'),
      items: stageEvents.map((event) => ({
        label: getStageEventName(event),
        value: formatter.formatDate(getStageEventDate(batch, event)),
      })),
    },
    { type: 'charts', title: t('pdf.sections.curves'), items: listCharts(source, formatter) },
    { type: 'entries', title: t('journal.tasting.title'), items: listTastingEntries(batch) },
    {
      type: 'facts',
      title: t('pdf.sections.tasks'),
      items: taskCounts.map(({ completionCount: count, ...task }) => ({
        label: getTaskName(task),
        value: t('pdf.taskCount', { count, countText: formatter.formatNumber(count, 0) }),
      })),
    },
    {
      type: 'entries',
      title: t('pdf.sections.notes'),
      items: batch.notes ? [{ heading: '', text: batch.notes }] : [],
    },
    {
      type: 'entries',
      title: t('pdf.sections.recipe'),
      items: recipe ? listRecipeEntries(recipe, formatter) : [],
    },
    {
      type: 'entries',
      title: t('journal.title'),
      omittedCount: countOmitted(journalNotes),
      items: journalNotes.slice(0, itemLimit).map(({ writtenAt, text }) => ({
        heading: formatDateTime(writtenAt, formatter),
        text,
      })),
    },
    {
      type: 'table',
      title: t('pdf.sections.adjustments'),
      omittedCount: countOmitted(adjustments),
      ...createAdjustmentTable(batch, adjustments.slice(0, itemLimit), formatter),
    },
    readings.length > 0
      ? {
          type: 'table',
          title: t('pdf.sections.readings'),
          omittedCount: countOmitted(readings),
          ...createReadingTable(batch, readings.slice(0, itemLimit), formatter),
        }
      : {
          type: 'entries',
          title: t('pdf.sections.readings'),
          items: [{ heading: '', text: t('readings.emptyTitle') }],
        },
  ];

  return {
    exportedOn: t('pdf.exportedOn', { date: formatter.formatDate(now) }),
    cover: createCover(batch, formatter, now),
    sections: sections.filter(({ items }) => items.length > 0),
  };
}
