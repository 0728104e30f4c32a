import type { ReactElement } from 'react';

import { CardRow } from '@/ui/CardRow';

import type { Row } from './RowList';

/** Joins rows into what reads as one card, while each stays a row of the virtualized list. */
export function createCardRows(
  slices: { key: string; type: string; element: ReactElement }[],
): Row[] {
  return slices.map(({ element, ...row }, index) => ({
    ...row,
    element: (
      <CardRow isFirst={index === 0} isLast={index === slices.length - 1}>
        {element}
      </CardRow>
    ),
  }));
}
