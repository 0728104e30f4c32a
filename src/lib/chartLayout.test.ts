import { createCurveLayout } from './chartLayout';
import { MS_PER_DAY } from './dates';
import { createTestFormatter } from '../../tests/support/formatter';

const START_TIME = Date.parse('2027-01-01T09:00:00Z');
const getTime = (day: number) => START_TIME + day * MS_PER_DAY;
const getTexts = (labels) => labels.map(({ text }) => text);

function createLayout(points: number[][], { target = null, width = 314, band = undefined } = {}) {
  const curve = {
    kind: 'loss',
    title: 'Weight loss',
    points: points.map(([day, y]) => ({ x: getTime(day), y })),
    baselineTime: null,
    target,
    formatter: createTestFormatter(),
  };
  return createCurveLayout(curve, width, band);
}

const RISING_POINTS = [
  [0, 2],
  [10, 8],
];

it('labels the start, middle and end of the time axis', () => {
  expect(getTexts(createLayout(RISING_POINTS).xLabels)).toEqual(['1 Jan', '6 Jan', '11 Jan']);
});

it('labels equal timestamps once, with the time', () => {
  const layout = createLayout([
    [0, 2],
    [0, 3],
  ]);
  expect(getTexts(layout.xLabels)).toEqual(['1 Jan, 09:00']);
});

it('adds years to a long axis and drops the label that has no room', () => {
  const points = [
    [0, 2],
    [730, 30],
  ];
  const layout = createLayout(points, { width: 244 });
  expect(getTexts(layout.xLabels)).toEqual(['1 Jan 2027', '31 Dec 2028']);
});

it('extends the value axis below zero for a negative loss', () => {
  const layout = createLayout([
    [0, -3.5],
    [5, 4],
  ]);
  expect(getTexts(layout.yLabels)).toEqual(['−4%', '−2%', '0%', '2%', '4%']);
});

it('keeps a target far above the data inside the plot', () => {
  const { targetLabel, projection } = createLayout(RISING_POINTS, { target: 70 });
  expect(targetLabel.position).toBeGreaterThanOrEqual(projection.area.top);
});

it.each([
  [35, 'start'],
  [1, 'end'],
])('anchors the label of target %d at the %s, away from the curve', (target, expectedAnchor) => {
  expect(createLayout(RISING_POINTS, { target }).targetLabel.anchor).toBe(expectedAnchor);
});

it.each([
  [20, '21 Jan'],
  [900, '10 Feb'],
])('ends the axis of a band that ends on day %d at %s', (latestDay, expectedLabel) => {
  const band = {
    origin: { x: getTime(10), y: 8 },
    earliestTime: getTime(15),
    latestTime: getTime(latestDay),
  };
  expect(createLayout(RISING_POINTS, { target: 35, band }).xLabels.at(-1).text).toBe(expectedLabel);
});
