import { listCurveReadings } from '@/db/curveData';
import { saveAdjustment } from '@/state/readings/adjustmentWrites';

import { createCurveLayout } from './chartLayout';
import { createCurves } from './curves';
import { createForecast } from './forecast';
import { createWeighedBatchFixture, DRYING_WEIGHINGS } from '../../tests/support/curveFixtures';
import { createReadingFixture, loadBatch } from '../../tests/support/fixtures';
import { createTestFormatter } from '../../tests/support/formatter';
import { createTestApp } from '../../tests/support/testDevice';
import { setNow, setTimeZone } from '../../tests/support/time';

let app;
beforeEach(async () => ({ app } = await createTestApp()));

async function loadCurves(batchId: string, locale = {}) {
  const batch = await loadBatch(app, batchId);
  const readings = await app.database.read((db) => listCurveReadings(db, batchId));
  const [loss, temperature, humidity] = createCurves(batch, readings, createTestFormatter(locale));
  return { loss, temperature, humidity, forecast: createForecast(batch, loss.points) };
}

function addCut(batchId: string, takenAt: string, weightBeforeG: number, weightAfterG: number) {
  return saveAdjustment(app, batchId, {
    type: 'cut',
    takenAt,
    weightBeforeG,
    weightAfterG,
    note: '',
  });
}

const getValues = (curve) => curve.points.map(({ y }) => y);

describe('createCurves', () => {
  it('converts temperatures to the unit of the user and keeps zero values', async () => {
    const { id } = await createWeighedBatchFixture(app, []);
    await createReadingFixture(app, id, { tempC: 0, humidityPct: 0 });
    const { temperature, humidity } = await loadCurves(id, { tempUnit: 'F' });
    expect([getValues(temperature), getValues(humidity)]).toEqual([[32], [0]]);
  });

  it('keeps the loss continuous across a cut', async () => {
    const { id } = await createWeighedBatchFixture(app, [[10, 840]], { initialWeightG: 1200 });
    await addCut(id, '2026-12-12T09:00:00.000Z', 840, 700);
    await createReadingFixture(app, id, { weightG: 650 });
    expect(getValues((await loadCurves(id)).loss)).toEqual([30, 30, 35]);
  });

  it('plots a first reading that is the baseline at 0%', async () => {
    const { id } = await createWeighedBatchFixture(app, DRYING_WEIGHINGS, { initialWeightG: null });
    expect(getValues((await loadCurves(id)).loss)).toEqual([0, 11.1, 22.2]);
  });

  it('starts the loss axis on 20 Apr for that start date in America/Los_Angeles', async () => {
    setTimeZone('America/Los_Angeles');
    setNow('2027-06-01T12:00:00');
    const { id } = await createWeighedBatchFixture(app, DRYING_WEIGHINGS, {
      startedAt: '2027-04-20',
    });
    expect(createCurveLayout((await loadCurves(id)).loss, 314).xLabels[0].text).toBe('20 Apr');
  });
});

describe('createForecast', () => {
  it('counts the weighing of an adjustment as a weight', async () => {
    const weighings = DRYING_WEIGHINGS.slice(0, 2);
    const { id } = await createWeighedBatchFixture(app, weighings, { targetLossPct: 35 });
    await addCut(id, '2027-01-06T00:00:00.000Z', 700, 500);
    const { forecast } = await loadCurves(id);
    expect(forecast.band.origin).toEqual({ x: Date.parse('2027-01-06T00:00:00Z'), y: 30 });
  });

  it('does not count a first reading that is the baseline', async () => {
    const overrides = { initialWeightG: null, targetLossPct: 35 };
    const { id } = await createWeighedBatchFixture(app, DRYING_WEIGHINGS, overrides);
    expect((await loadCurves(id)).forecast).toEqual({ status: 'tooFewWeights' });
  });

  it.each([
    ['has no target', {}],
    ['has reached its target', { targetLossPct: 30 }],
    ['is finished', { targetLossPct: 35, stage: 'finished' }],
  ])('returns null for a batch that %s', async (_, overrides) => {
    const { id } = await createWeighedBatchFixture(app, DRYING_WEIGHINGS, overrides);
    expect((await loadCurves(id)).forecast).toBeNull();
  });
});
