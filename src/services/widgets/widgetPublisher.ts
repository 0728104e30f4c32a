import type { WidgetSnapshot } from '@/lib/widgetSnapshot';

export interface WidgetPublisher {
  /** Replaces what every placed widget shows, and what a widget that is added later will show. */
  publish(snapshot: WidgetSnapshot): Promise<void>;
}
