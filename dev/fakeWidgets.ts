import type { WidgetSnapshot } from '@/lib/widgetSnapshot';
import type { WidgetPublisher } from '@/services/widgets/widgetPublisher';

export interface FakeWidgets extends WidgetPublisher {
  /** The last snapshot that was published. */
  snapshot: WidgetSnapshot | null;
  outcome: 'succeed' | 'reject';
}

export function createFakeWidgets(): FakeWidgets {
  const fake: FakeWidgets = {
    snapshot: null,
    outcome: 'succeed',
    async publish(snapshot) {
      if (fake.outcome === 'reject') throw new Error('publish failed: outcome is "reject"');
      fake.snapshot = snapshot;
    },
  };
  return fake;
}
