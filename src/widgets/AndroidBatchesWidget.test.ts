import { createElement } from 'react';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { palettes } from '@/theme';

import { AndroidBatchesWidget } from './AndroidBatchesWidget';
import { getWidgetColors } from './widgetConfig';
import { createContentFixture, flattenTree } from '../../tests/support/widgets';

/** Builds the tree that the library sends to Android. */
function renderWidget(content, { colorScheme = 'light', heightDp = 180, fontScale = 1 } = {}) {
  const colors = getWidgetColors(colorScheme);
  const root = buildWidgetTree(
    createElement(AndroidBatchesWidget, { content, colors, heightDp, fontScale }),
  );
  const nodeProps = flattenTree(root, ({ children }) => children).map(({ props }) => props);
  const textProps = nodeProps.filter(({ text }) => text !== undefined);
  return {
    root,
    textProps,
    texts: textProps.map(({ text }) => text),
    uris: nodeProps
      .filter(({ clickAction }) => clickAction === 'OPEN_URI')
      .map(({ clickActionData }) => clickActionData.uri),
  };
}

it('lists three batches, each with its own link', () => {
  const { texts, uris } = renderWidget(createContentFixture());
  expect(texts).toEqual([
    ...['Coppa', 'Weigh in · Thu 14 Jan, 18:00', '27.4%', 'of 35%'],
    ...['Tomme', 'Weigh in · Thu 14 Jan, 18:00', '8.0%', 'of 35%'],
    ...['Brie', 'No task planned', '—', 'of 35%'],
  ]);
  expect(uris).toEqual([
    'rindbook://',
    ...['coppa', 'tomme', 'brie'].map((id) => `rindbook://batches/${id}`),
  ]);
});

it('labels each row for a screen reader, because the widget is drawn as an image', () => {
  const content = createContentFixture();
  expect(renderWidget(content).root.children.map(({ props }) => props.accessibilityLabel)).toEqual(
    content.rows.map(({ accessibilityLabel }) => accessibilityLabel),
  );
});

it('leads to the paywall on the free plan', () => {
  const { texts, uris } = renderWidget(createContentFixture({ isPaid: false }));
  expect(texts).toEqual(['Rindbook', 'Upgrade to show batches']);
  expect(uris).toEqual(['rindbook://paywall?feature=widgets']);
});

it('shows the empty state', () => {
  expect(renderWidget(createContentFixture({ batches: [] })).texts).toEqual([
    'Rindbook',
    'No batches aging',
  ]);
});

it.each(['light', 'dark'])('uses the %s palette', (colorScheme) => {
  const { root, textProps } = renderWidget(createContentFixture(), { colorScheme });
  expect(root.props.backgroundColor).toBe(palettes[colorScheme].surface);
  expect(textProps[0].color).toBe(palettes[colorScheme].text);
});

it.each([
  [130, 1, 3],
  [110, 1, 2],
  [40, 1, 1],
  [180, 2, 2],
])('fits at %i dp and font scale %i %i rows', (heightDp, fontScale, expectedRowCount) => {
  const { root } = renderWidget(createContentFixture(), { heightDp, fontScale });
  expect(root.children).toHaveLength(expectedRowCount);
});
