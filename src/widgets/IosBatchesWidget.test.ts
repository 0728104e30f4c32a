import { runInNewContext } from 'node:vm';

import * as modifiers from '@expo/ui/swift-ui/modifiers';
import * as widgetJsxRuntime from 'expo-widgets/bundle/jsx-runtime-stub';

import { palettes } from '@/theme';

import { IosBatchesWidget } from './IosBatchesWidget';
import { getWidgetColors } from './widgetConfig';
import { createContentFixture, flattenTree } from '../../tests/support/widgets';

const FAMILIES = ['systemSmall', 'systemMedium', 'accessoryRectangular', 'accessoryInline'];
/** Views that DynamicView.swift of expo-widgets can draw. */
const VIEW_NAMES = ['Capsule', 'HStack', 'Link', 'Spacer', 'Text', 'VStack'];

/** Evaluates the compiled layout as the extension does: alone, with the library's globals. */
function evaluateLayout(props, environment) {
  const views = Object.fromEntries(VIEW_NAMES.map((name) => [name, name]));
  const layout = runInNewContext(`(${IosBatchesWidget})`, {
    ...views,
    ...modifiers,
    ...widgetJsxRuntime,
  });
  return layout(props, { colorScheme: 'light', widgetRenderingMode: 'fullColor', ...environment });
}

function findModifier(node, type: string) {
  return node.props.modifiers.find(({ $type }) => $type === type);
}

function renderWidget(content, widgetFamily: string, environment = {}) {
  const colorsByScheme = { light: getWidgetColors('light'), dark: getWidgetColors('dark') };
  const root = evaluateLayout({ content, colorsByScheme }, { widgetFamily, ...environment });
  const nodes = flattenTree(root, ({ props }) =>
    [props.children].flat().filter((child) => child?.type),
  );
  const textNodes = nodes.filter(({ type }) => type === 'Text');
  return {
    root,
    textNodes,
    texts: textNodes.map(({ props }) => props.children),
    url: findModifier(root, 'widgetURL').url,
    links: nodes.filter(({ type }) => type === 'Link').map(({ props }) => props.destination),
  };
}

it('is compiled to a string', () => {
  expect(typeof IosBatchesWidget).toBe('string');
});

it('lists three batches in the medium family, each with its own link', () => {
  const { texts, links } = renderWidget(createContentFixture(), 'systemMedium');
  expect(texts).toEqual([
    ...['Coppa', 'Weigh in · Thu 14 Jan, 18:00', '27.4%', 'of 35%'],
    ...['Tomme', 'Weigh in · Thu 14 Jan, 18:00', '8.0%', 'of 35%'],
    ...['Brie', 'No task planned', '—', 'of 35%'],
  ]);
  expect(links).toEqual(['coppa', 'tomme', 'brie'].map((id) => `rindbook://batches/${id}`));
});

it.each([
  ['systemSmall', ['Coppa', '27.4%', 'of 35%', 'Weigh in', 'Thu 14 Jan, 18:00']],
  ['accessoryRectangular', ['27.4% Coppa', 'Weigh in', 'Thu 14 Jan, 18:00']],
  ['accessoryInline', ['27.4% Coppa']],
])('shows and opens the first batch in %s', (family, expectedTexts) => {
  const { texts, url } = renderWidget(createContentFixture(), family);
  expect(texts).toEqual(expectedTexts);
  expect(url).toBe('rindbook://batches/coppa');
});

describe.each(FAMILIES)('%s', (family) => {
  it('leads to the paywall on the free plan', () => {
    const { texts, url } = renderWidget(createContentFixture({ isPaid: false }), family);
    expect(texts).toContain('Upgrade to show batches');
    expect(url).toBe('rindbook://paywall?feature=widgets');
  });

  it('shows the empty state', () => {
    expect(renderWidget(createContentFixture({ batches: [] }), family).texts).toContain(
      'No batches aging',
    );
  });
});

it.each(['light', 'dark'])('uses the %s palette', (colorScheme) => {
  const { root, textNodes } = renderWidget(createContentFixture(), 'systemSmall', { colorScheme });
  expect(findModifier(root, 'containerBackground').style.color).toBe(palettes[colorScheme].surface);
  expect(findModifier(textNodes[0], 'foregroundStyle').style.color).toBe(
    palettes[colorScheme].text,
  );
});

it('leaves the text colour to the system on the lock screen', () => {
  const { textNodes } = renderWidget(createContentFixture(), 'accessoryRectangular', {
    widgetRenderingMode: 'vibrant',
  });
  expect(findModifier(textNodes[0], 'foregroundStyle').style.type).toBe('hierarchical');
});

it('renders the placeholder, which has no props, with a container background', () => {
  const root = evaluateLayout({}, { widgetFamily: 'systemSmall' });
  expect(findModifier(root, 'containerBackground')).toBeDefined();
});
