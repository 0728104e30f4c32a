import type { BatchDetail } from '../batchSummary';
import type { Curve } from '../curves';
import type {
  JournalNote,
  Reading,
  Recipe,
  StageEvent,
  TaskCount,
  WeightAdjustment,
} from '../model';

/** Everything that is stored about one batch. Lists are oldest first. */
export interface RecordSource {
  batch: BatchDetail;
  stageEvents: StageEvent[];
  readings: Reading[];
  adjustments: WeightAdjustment[];
  journalNotes: JournalNote[];
  taskCounts: TaskCount[];
  recipe: Recipe | null;
}

export interface RecordFact {
  label: string;
  value: string;
  detail?: string;
}

export interface RecordTarget {
  title: string;
  detail: string;
  /** The progress towards the target, from 0 to 1. */
  fraction: number;
}

export interface RecordCover {
  title: string;
  subtitle: string;
  figures: RecordFact[];
  targets: RecordTarget[];
}

export interface RecordEntry {
  heading: string;
  text: string;
}

export interface RecordChart {
  curve: Curve;
  /** The lowest and highest value. */
  range: string;
}

export interface RecordTableRow {
  date: string;
  /** One for each of the `columns` of the table; null where nothing was measured. */
  values: (string | null)[];
  note: string;
}

export interface RecordTable {
  /** The columns after the date. */
  columns: string[];
  items: RecordTableRow[];
}

export type RecordSection = {
  title: string;
  /** The number of items that an item limit left out. */
  omittedCount?: number;
} & (
  | { type: 'facts'; items: RecordFact[] }
  | { type: 'entries'; items: RecordEntry[] }
  | { type: 'charts'; items: RecordChart[] }
  | ({ type: 'table' } & RecordTable)
);

/** The formatted content of a record. The preview and the PDF both render it. */
export interface BatchRecord {
  exportedOn: string;
  cover: RecordCover;
  sections: RecordSection[];
}
