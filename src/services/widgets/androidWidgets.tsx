import { PixelRatio } from 'react-native';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';

import { t } from '@/i18n';
import { createMessageContent, getCurrentContent, type WidgetContent } from '@/lib/widgetSnapshot';
import { AndroidBatchesWidget } from '@/widgets/AndroidBatchesWidget';
import { getWidgetColors, WIDGET_NAME } from '@/widgets/widgetConfig';

import type { WidgetPublisher } from './widgetPublisher';
import { systemClock } from '../clock';
import type { KeyValueStore } from '../keyValueStore';

/** A stored snapshot outlives an app update, so a change to WidgetSnapshot needs a new key. */
const SNAPSHOT_KEY = 'widgetSnapshot.v1';

function readCurrentContent(store: KeyValueStore): WidgetContent {
  const snapshotJson = store.getString(SNAPSHOT_KEY);
  return snapshotJson === undefined
    ? createMessageContent(t('widgets.notLaunched'))
    : getCurrentContent(JSON.parse(snapshotJson), systemClock.now());
}

/**
 * Call it while the entry file loads. Android runs the task handler without the app's screens or
 * database, so the handler draws the stored snapshot.
 */
export function createAndroidWidgets(store: KeyValueStore): WidgetPublisher {
  function renderLayouts({ height }: WidgetInfo) {
    const props = {
      content: readCurrentContent(store),
      heightDp: height,
      fontScale: PixelRatio.getFontScale(),
    };
    return {
      light: <AndroidBatchesWidget {...props} colors={getWidgetColors('light')} />,
      dark: <AndroidBatchesWidget {...props} colors={getWidgetColors('dark')} />,
    };
  }

  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
    renderWidget(renderLayouts(widgetInfo)),
  );

  return {
    async publish(snapshot) {
      store.set(SNAPSHOT_KEY, JSON.stringify(snapshot));
      await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: renderLayouts });
    },
  };
}
