import { act, screen } from 'expo-router/testing-library';

import { insertLargeData } from '../../dev/seed/largeData';
import { createBatchFixture, createReadingFixture } from '../support/fixtures';
import {
  pickDate,
  pressButton,
  pressByRole,
  renderApp,
  settleApp,
  typeText,
} from '../support/renderApp';
import { createTestApp } from '../support/testDevice';
import { setNow, setTimeZone } from '../support/time';

async function renderBatches(batchOverrides: object[], options = {}) {
  const testApp = await createTestApp(options);
  for (const overrides of batchOverrides) await createBatchFixture(testApp.app, overrides);
  await renderApp(testApp.device);
  return testApp;
}

describe('the list', () => {
  it('shows a name with markup as typed', async () => {
    const name = '<b>Brie</b> & "Co" / 100%_🧀';

    await renderBatches([{ name }]);

    expect(screen.getByText(name)).toBeOnTheScreen();
  });

  it('shows "—" for a batch with one weight value', async () => {
    await renderBatches([{ initialWeightG: 2000, targetLossPct: 12 }]);

    expect(screen.getByText('— / 12%')).toBeOnTheScreen();
  });

  it('says "target reached" at the displayed figure', async () => {
    const { app, device } = await createTestApp();
    const { id } = await createBatchFixture(app, { initialWeightG: 2000, targetLossPct: 35 });
    await createReadingFixture(app, id, { weightG: 1301 });

    await renderApp(device);

    expect(screen.getByText(/target reached/)).toBeOnTheScreen();
  });

  it('shows progress by age without a loss target', async () => {
    const { app, device } = await createTestApp();
    await createBatchFixture(app, { stage: 'aging', targetAgeDays: 90 });
    setNow('2027-03-13T12:00');

    await renderApp(device);

    expect(screen.getByText('Day 61 of 90')).toBeOnTheScreen();
  });

  it('advances the day count at midnight while the app stays open', async () => {
    setNow('2027-01-11T23:59');
    await renderBatches([{ startedAt: '2027-01-10' }]);

    await act(() => jest.advanceTimersByTimeAsync(60_000));
    await settleApp();

    expect(screen.getByText('Prep · 2 days')).toBeOnTheScreen();
  });

  it('shows finished batches only after their section is expanded', async () => {
    await renderBatches([{ name: 'Old gouda', stage: 'finished' }]);
    expect(screen.queryByText('Old gouda')).toBeNull();

    await pressButton('Finished (1)');

    expect(screen.getByText('Old gouda')).toBeOnTheScreen();
  });

  it('renders only part of 200 batches', async () => {
    const { app, device } = await createTestApp({ plan: 'pro' });
    await app.database.runTransaction((db) =>
      insertLargeData(db, { batchCount: 200, readingCount: 2 }, new Date()),
    );

    await renderApp(device);

    expect(screen.getAllByRole('button', { name: /^Add reading for/ }).length).toBeLessThan(50);
  });
});

describe('search', () => {
  const BATCHES = [
    { name: 'Comté', stage: 'finished' },
    { name: 'Coppa', kind: 'charcuterie' },
  ];

  it('finds a finished batch without its accent', async () => {
    await renderBatches(BATCHES);

    await pressButton('Search');
    await typeText('Search batches', 'comte');
    await settleApp();

    expect(screen.getByText('Comté')).toBeOnTheScreen();
    expect(screen.queryByText('Coppa')).toBeNull();
  });

  it('filters by kind', async () => {
    await renderBatches(BATCHES);

    await pressButton('Search');
    await pressByRole('radio', 'Charcuterie');

    expect(screen.getByText('Coppa')).toBeOnTheScreen();
    expect(screen.queryByText('Comté')).toBeNull();
  });
});

describe('New Batch', () => {
  it('shows the errors of all fields and saves nothing', async () => {
    const { testDatabase } = await renderBatches([]);
    await pressButton('Start batch');

    await typeText('Target loss', '90');
    await pressButton('Start batch');

    expect(screen.getByRole('alert', { name: 'Enter a name' })).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: 'Target must be 1–70%' })).toBeOnTheScreen();
    expect(testDatabase.listRows('batches')).toEqual([]);
  });

  it('keeps the picked start date west of UTC', async () => {
    setTimeZone('America/Los_Angeles');
    setNow('2027-04-25T12:00');
    await renderBatches([]);
    await pressButton('Start batch');

    await typeText('Name', 'Bresaola');
    await pickDate('Start date', '2027-04-20');
    await pressButton('Start batch');
    await pressByRole('tab', 'Notes');

    expect(screen.getByText('Tue 20 Apr')).toBeOnTheScreen();
  });
});

describe('Batch Detail', () => {
  async function renderDetail(overrides = {}, otherBatches = []) {
    const testApp = await renderBatches([overrides, ...otherBatches]);
    if (overrides.stage === 'finished') await pressButton('Finished (1)');
    await pressButton(/^Test Cheddar,/);
    return testApp;
  }

  it('shows the target weight', async () => {
    await renderDetail({ initialWeightG: 1600, targetLossPct: 35 });

    expect(screen.getByText('1,040 g')).toBeOnTheScreen();
  });

  it('shows an edited name', async () => {
    await renderDetail();

    await pressButton('Batch menu');
    await pressButton('Edit');
    await typeText('Name', 'Clothbound');
    await pressButton('Save changes');

    expect(screen.getByRole('heading', { name: 'Clothbound' })).toBeOnTheScreen();
  });

  it('lists a back-dated move in the stage history', async () => {
    await renderDetail();

    await pressButton('Move to next stage');
    await pickDate('Date and time', '2026-12-03 09:30');
    await pressButton('Move to aging');
    await pressByRole('tab', 'Notes');
    await pressByRole('radio', 'Stage history');

    expect(screen.getByText('Thu 3 Dec, 09:30')).toBeOnTheScreen();
  });

  it('shows the rating and tasting note given at finishing', async () => {
    await renderDetail({ stage: 'ready' });

    await pressButton('Move to next stage');
    await pressByRole('radio', '4 stars');
    await typeText('Tasting note', 'Nutty');
    await pressButton('Move to finished');
    await pressByRole('tab', 'Notes');

    expect(screen.getByLabelText('Rated 4 of 5')).toBeOnTheScreen();
    expect(screen.getByText('Nutty')).toBeOnTheScreen();
  });

  it('reopens a finished batch as ready', async () => {
    await renderDetail({ stage: 'finished' });

    await pressButton('Reopen');
    await pressButton('Reopen batch');

    expect(screen.getByLabelText('Stage: Ready')).toBeOnTheScreen();
  });

  it('opens the paywall for Reopen when the free plan is full', async () => {
    await renderDetail({ stage: 'finished' }, [{ name: 'Brie' }, { name: 'Coppa' }]);

    await pressButton('Reopen');

    expect(screen).toHavePathname('/paywall');
  });

  it.each([
    ['Delete batch', 0],
    ['Keep it', 1],
  ])('leaves after "%s" %d batches', async (buttonName, expectedBatchCount) => {
    const { testDatabase } = await renderDetail();

    await pressButton('Batch menu');
    await pressButton('Delete');
    await pressButton(buttonName);

    expect(testDatabase.listRows('batches')).toHaveLength(expectedBatchCount);
  });

  describe('the journal', () => {
    async function addJournalNote() {
      await renderDetail();
      await pressByRole('tab', 'Notes');
      await pressButton('Add note');
      await typeText('Note', 'Blue spot, brushed off');
      await pressButton('Save note');
    }

    it('lists a new note beside the stage moves', async () => {
      await addJournalNote();

      expect(screen.getByText('Blue spot, brushed off')).toBeOnTheScreen();
      expect(screen.getByText('Started in prep')).toBeOnTheScreen();
    });

    it('restores a deleted note on Undo', async () => {
      await addJournalNote();
      await pressButton(/^Blue spot/);
      await pressButton('Delete note');
      expect(screen.queryByText('Blue spot, brushed off')).toBeNull();

      await pressButton('Undo');

      expect(screen.getByText('Blue spot, brushed off')).toBeOnTheScreen();
    });
  });
});
