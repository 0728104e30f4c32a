import { t } from '@/i18n';

import type { BatchSummary } from '../batchSummary';
import { countCalendarDays, type DateValue } from '../dates';
import type { Formatter } from '../formatter';
import type { IsoDateTime, Reading, WeightAdjustment } from '../model';
import { getAdjustmentName } from '../recordText';
import { getEntryLossPct, toWeighing } from '../weightLoss';
import type { RecordTable } from './recordModel';

type Column<Row> = [title: string, formatValue: (row: Row) => string | null];

export function formatDateTime(value: DateValue, formatter: Formatter): string {
  return `${formatter.formatDate(value)}, ${formatter.formatTime(value)}`;
}

function formatOptional(value: number | null, formatValue: (value: number) => string) {
  return value === null ? null : formatValue(value);
}

/** Leaves out each column that has no value in any row. */
function createTable<Row extends { takenAt: IsoDateTime; note: string }>(
  rows: Row[],
  allColumns: Column<Row>[],
  formatter: Formatter,
): RecordTable {
  const columns = allColumns.filter(([, formatValue]) =>
    rows.some((row) => formatValue(row) !== null),
  );
  return {
    columns: columns.map(([title]) => title),
    items: rows.map((row) => ({
      date: formatDateTime(row.takenAt, formatter),
      values: columns.map(([, formatValue]) => formatValue(row)),
      note: row.note,
    })),
  };
}

export function createReadingTable(
  { startedAt, weightStatus }: BatchSummary,
  readings: Reading[],
  formatter: Formatter,
): RecordTable {
  const { formatNumber, formatWeight, formatLoss, formatTemperature, formatPct, formatPh } =
    formatter;
  const columns: Column<Reading>[] = [
    [t('pdf.columns.day'), (row) => formatNumber(countCalendarDays(startedAt, row.takenAt), 0)],
    [t('readings.weight'), (row) => formatOptional(row.weightG, formatWeight)],
    [
      t('pdf.columns.loss'),
      (row) => formatOptional(getEntryLossPct(weightStatus, row), formatLoss),
    ],
    [t('readings.temperature'), (row) => formatOptional(row.tempC, formatTemperature)],
    [t('readings.humidity'), (row) => formatOptional(row.humidityPct, formatPct)],
    [t('readings.ph'), (row) => formatOptional(row.ph, formatPh)],
  ];
  return createTable(readings, columns, formatter);
}

export function createAdjustmentTable(
  { weightStatus }: BatchSummary,
  adjustments: WeightAdjustment[],
  formatter: Formatter,
): RecordTable {
  const { formatWeight, formatLoss } = formatter;
  const columns: Column<WeightAdjustment>[] = [
    [t('pdf.columns.type'), getAdjustmentName],
    [t('pdf.columns.before'), (row) => formatWeight(row.weightBeforeG)],
    [t('pdf.columns.after'), (row) => formatWeight(row.weightAfterG)],
    [
      t('pdf.columns.loss'),
      (row) => formatOptional(getEntryLossPct(weightStatus, toWeighing(row)), formatLoss),
    ],
  ];
  return createTable(adjustments, columns, formatter);
}
