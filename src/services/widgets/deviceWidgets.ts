import { Platform } from 'react-native';

import type * as AndroidModule from './androidWidgets';
import type * as IosModule from './iosWidgets';
import type { WidgetPublisher } from './widgetPublisher';
import type { KeyValueStore } from '../keyValueStore';

/* eslint-disable @typescript-eslint/no-require-imports -- Each adapter loads native views that only its platform has. */
export function createDeviceWidgets(keyValueStore: KeyValueStore): WidgetPublisher {
  return Platform.OS === 'ios'
    ? (require('./iosWidgets') as typeof IosModule).createIosWidgets()
    : (require('./androidWidgets') as typeof AndroidModule).createAndroidWidgets(keyValueStore);
}
