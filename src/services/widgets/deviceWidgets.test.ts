import { createWidget } from 'expo-widgets';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { palettes } from '@/theme';

import { createDeviceWidgets } from './deviceWidgets';
import { createTestDevice } from '../../../tests/support/testDevice';
import { setNow } from '../../../tests/support/time';
import { createSnapshotFixture } from '../../../tests/support/widgets';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));
jest.mock('react-native-android-widget', () => ({
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

const WIDGET_INFO = { widgetName: 'BatchesWidget', widgetId: 1, width: 320, height: 180 };

function createWidgetsOn(platform: string, store = createTestDevice().keyValueStore) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createDeviceWidgets(store);
}

beforeEach(() => jest.clearAllMocks());

describe('iOS', () => {
  it('registers the layout under the configured name, and no Android handler', () => {
    createWidgetsOn('ios');
    expect(createWidget).toHaveBeenCalledWith('BatchesWidget', expect.any(String));
    expect(registerWidgetTaskHandler).not.toHaveBeenCalled();
  });

  it('publishes each entry as a dated timeline entry', async () => {
    const snapshot = createSnapshotFixture();
    await createWidgetsOn('ios').publish(snapshot);

    const [timeline] = createWidget.mock.results[0].value.updateTimeline.mock.lastCall;
    expect(
      timeline.map(({ date, props }) => ({ startMs: date.getTime(), content: props.content })),
    ).toEqual(snapshot);
    expect(timeline[0].props.colorsByScheme.dark.text).toBe(palettes.dark.text);
  });
});

describe('Android', () => {
  async function runHeadlessTask() {
    const [handleTask] = registerWidgetTaskHandler.mock.lastCall;
    const renderWidget = jest.fn();
    await handleTask({ widgetInfo: WIDGET_INFO, widgetAction: 'WIDGET_UPDATE', renderWidget });
    return renderWidget.mock.lastCall[0];
  }

  it('redraws the placed widgets in light and dark', async () => {
    const snapshot = createSnapshotFixture();
    await createWidgetsOn('android').publish(snapshot);

    const [{ widgetName, renderWidget }] = requestWidgetUpdate.mock.lastCall;
    const { light, dark } = renderWidget(WIDGET_INFO);
    expect(widgetName).toBe('BatchesWidget');
    expect(light.props).toMatchObject({ content: snapshot[0].content, heightDp: 180 });
    expect([light.props.colors.text, dark.props.colors.text]).toEqual([
      palettes.light.text,
      palettes.dark.text,
    ]);
  });

  it('draws the current entry of the stored snapshot in a later process', async () => {
    const { keyValueStore } = createTestDevice();
    await createWidgetsOn('android', keyValueStore).publish(createSnapshotFixture());

    setNow('2027-01-20T09:00');
    createWidgetsOn('android', keyValueStore);
    const { light } = await runHeadlessTask();
    expect(light.props.content.rows[0].dueText).toBe('Due since 14 Jan');
  });

  it('asks to open the app before the first publication', async () => {
    createWidgetsOn('android');
    const { light } = await runHeadlessTask();
    expect(light.props.content.message).toBe('Open the app to show batches');
  });
});
