import { act, screen, within } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { insertLargeData } from '../../dev/seed/largeData';
import { createWeighedBatchFixture, DRYING_WEIGHINGS } from '../support/curveFixtures';
import { pressButton, renderApp, typeText } from '../support/renderApp';
import { createTestApp } from '../support/testDevice';
import { setNow } from '../support/time';

async function createCurvesFixture({ plan = 'pro', weighings = DRYING_WEIGHINGS } = {}) {
  const { app, device, testDatabase } = await createTestApp({ plan });
  const batch = await createWeighedBatchFixture(app, weighings, { targetLossPct: 35 });
  return { testDatabase, openTab: () => renderApp(device, `/batches/${batch.id}?tab=curves`) };
}

async function openCurves(options = {}) {
  await (await createCurvesFixture(options)).openTab();
}

describe('charts', () => {
  it('asks for two readings on each chart that has fewer', async () => {
    await openCurves({ weighings: [[4, 900]] });
    expect(screen.getAllByText('Add at least two readings')).toHaveLength(4);
  });

  it('summarizes a chart for screen readers', async () => {
    await openCurves();
    const name =
      'Weight loss chart, 3 readings. From 10.0% on 5 Dec 2026 to 30.0% on 6 Jan 2027. Lowest 10.0%, highest 30.0%. Target 35%.';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  it('shows the value and time of the point nearest to a tap', async () => {
    await openCurves();
    act(() => fireGestureHandler(getByGestureTestId('loss-tap'), [{ x: 0 }]));
    expect(screen.getByText('10.0%')).toBeOnTheScreen();
    expect(screen.getByText('Sat 5 Dec, 00:00')).toBeOnTheScreen();
  });

  it('follows a horizontal drag', async () => {
    await openCurves();
    const events = [0, 0, 2000].map((x) => ({ state: State.ACTIVE, x }));
    act(() => fireGestureHandler(getByGestureTestId('loss-drag'), events));
    expect(screen.getByText('Wed 6 Jan, 00:00')).toBeOnTheScreen();
  });

  it('adds a saved reading to the chart', async () => {
    await openCurves();
    await pressButton('Add reading');
    await typeText('Weight', '680');
    await pressButton('Save reading');
    expect(screen.getByRole('img', { name: /4 readings.* to 32\.0%/ })).toBeOnTheScreen();
  });

  it('draws 5,000 readings as one path and one marker', async () => {
    const { app, device } = await createTestApp({ plan: 'pro' });
    const size = { batchCount: 1, readingCount: 5000 };
    await app.database.runTransaction((db) => insertLargeData(db, size, new Date()));
    await renderApp(device, '/batches/batch-1?tab=curves');
    const chart = within(screen.getByRole('img', { name: /^Temperature chart, 5,000 readings/ }));
    expect(chart.getAllByTestId(/^series-/)).toHaveLength(2);
  });

  it('loads the charts on Retry after a failed read', async () => {
    const { testDatabase, openTab } = await createCurvesFixture();
    testDatabase.failStatements(/^select "takenAt", "sequence", "tempC"/);
    await openTab();
    testDatabase.clearFailure();
    await pressButton('Retry');
    expect(screen.getByRole('img', { name: /^Weight loss chart/ })).toBeOnTheScreen();
  });
});

describe('target-date estimate', () => {
  it('gives a range of dates and draws its band', async () => {
    await openCurves();
    expect(screen.getByText(/may reach your target between 16 Jan and 10 Feb/)).toBeOnTheScreen();
    expect(screen.getByTestId('estimate-band')).toBeOnTheScreen();
  });

  it('starts the range today once its first date has passed', async () => {
    const { openTab } = await createCurvesFixture();
    setNow('2027-01-25T12:00:00');
    await openTab();
    expect(screen.getByText(/between today and 10 Feb/)).toBeOnTheScreen();
  });

  it('asks for a new weight once the range has passed', async () => {
    const { openTab } = await createCurvesFixture();
    setNow('2027-02-11T00:01:00');
    await openTab();
    expect(screen.getByText(/Add a new weight/)).toBeOnTheScreen();
    expect(screen.queryByTestId('estimate-band')).toBeNull();
  });

  it('asks for a third weight', async () => {
    await openCurves({ weighings: DRYING_WEIGHINGS.slice(0, 2) });
    expect(screen.getByText(/^Weigh it on three days/)).toBeOnTheScreen();
  });

  it('explains that a flat weight has no estimate', async () => {
    await openCurves({ weighings: [4, 16, 36].map((day) => [day, 900]) });
    expect(screen.getByText(/not dropping steadily enough/)).toBeOnTheScreen();
  });
});

describe('free plan', () => {
  it.each([
    ['with readings', DRYING_WEIGHINGS],
    ['without readings', []],
  ])('hides the blurred preview of a batch %s from screen readers', async (_, weighings) => {
    await openCurves({ plan: 'free', weighings });
    expect(screen.getByTestId('curves-preview', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.queryByTestId('curves-preview')).toBeNull();
  });

  it('renders no estimate, even behind the blur', async () => {
    await openCurves({ plan: 'free' });
    expect(screen.queryByText(/At this pace/, { includeHiddenElements: true })).toBeNull();
    expect(screen.queryByTestId('estimate-band', { includeHiddenElements: true })).toBeNull();
  });

  it('opens the paywall on Upgrade', async () => {
    await openCurves({ plan: 'free' });
    await pressButton('Upgrade');
    expect(screen).toHavePathname('/paywall');
  });
});
