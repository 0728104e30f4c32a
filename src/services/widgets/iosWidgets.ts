import { createWidget } from 'expo-widgets';

import { IosBatchesWidget } from '@/widgets/IosBatchesWidget';
import { getWidgetColors, WIDGET_NAME } from '@/widgets/widgetConfig';

import type { WidgetPublisher } from './widgetPublisher';

/** Hands the snapshot to WidgetKit as a timeline, which advances without the app. */
export function createIosWidgets(): WidgetPublisher {
  const widget = createWidget(WIDGET_NAME, IosBatchesWidget);
  const colorsByScheme = { light: getWidgetColors('light'), dark: getWidgetColors('dark') };
  return {
    async publish(snapshot) {
      widget.updateTimeline(
        snapshot.map(({ startMs, content }) => ({
          date: new Date(startMs),
          props: { content, colorsByScheme },
        })),
      );
    },
  };
}
