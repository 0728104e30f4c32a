import type { Html } from './html';
import type { LayoutRow } from './pagination';

export interface HtmlRow extends LayoutRow {
  /** `text` is the part of `lines` that falls on one page. */
  render(text: string, isContinued: boolean): Html;
}

export function splitIntoRows<Item>(items: Item[], columnCount: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}
