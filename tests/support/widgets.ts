import { createWidgetSnapshot } from '@/lib/widgetSnapshot';

import { createTestFormatter } from './formatter';

/** The fields of BatchSummary that a widget reads. */
export function createWidgetBatch(overrides = {}) {
  return {
    id: 'coppa',
    name: 'Coppa',
    kind: 'charcuterie',
    targetLossPct: 35,
    weightStatus: { lossPct: 27.4 },
    nextRule: { task: 'weigh', customText: null, nextAt: '2027-01-14T18:00:00.000Z' },
    ...overrides,
  };
}

export function createSnapshotFixture(overrides = {}) {
  return createWidgetSnapshot({
    batches: [
      createWidgetBatch(),
      createWidgetBatch({
        id: 'tomme',
        name: 'Tomme',
        kind: 'cheese',
        weightStatus: { lossPct: 8 },
      }),
      createWidgetBatch({ id: 'brie', name: 'Brie', weightStatus: null, nextRule: null }),
    ],
    isPaid: true,
    formatter: createTestFormatter(),
    now: new Date(),
    ...overrides,
  });
}

export function createContentFixture(overrides = {}) {
  return createSnapshotFixture(overrides)[0].content;
}

/** `node` and every node below it, in document order. */
export function flattenTree(node, getChildren) {
  return [node, ...getChildren(node).flatMap((child) => flattenTree(child, getChildren))];
}
