import { screen, within } from 'expo-router/testing-library';

import { createWeighedBatchFixture, DRYING_WEIGHINGS } from '../support/curveFixtures';
import { pressByRole, renderApp } from '../support/renderApp';
import { createTestApp } from '../support/testDevice';

it('draws 3 points and a dashed line at 35 for 3 weight readings and a 35% target', async () => {
  const { app, device } = await createTestApp({ plan: 'pro' });
  const batch = await createWeighedBatchFixture(app, DRYING_WEIGHINGS, { targetLossPct: 35 });
  await renderApp(device, `/batches/${batch.id}`);

  await pressByRole('tab', 'Curves');

  const chart = within(screen.getByRole('img', { name: /^Weight loss chart.*Target 35%/ }));
  const markerYs = chart.getAllByTestId('series-marker').map(({ props }) => props.matrix.at(-1));
  const { y1, y2, strokeDasharray } = chart.getByTestId('target-line').props;
  const [yAt10Pct, , yAt30Pct] = markerYs;
  expect(markerYs).toHaveLength(3);
  expect(strokeDasharray).toHaveLength(2);
  expect(y2).toBe(y1);
  expect(10 + (20 * (y1 - yAt10Pct)) / (yAt30Pct - yAt10Pct)).toBeCloseTo(35);
});
