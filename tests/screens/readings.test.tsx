import { act, fireEvent, screen } from 'expo-router/testing-library';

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

/** Batch Detail of 1,200 g that weighed 1,080 g a week ago. */
async function renderBatchDetail(settings = {}) {
  const { app, device, testDatabase } = await createTestApp({ settings });
  const { id } = await createBatchFixture(app, { initialWeightG: 1200, targetLossPct: 35 });
  await createReadingFixture(app, id, { weightG: 1080, takenAt: '2027-01-04T18:05:00.000Z' });
  await renderApp(device, `/batches/${id}`);
  return {
    testDatabase,
    listWeights: () => testDatabase.listRows('readings').map((row) => row.weightG),
  };
}

describe('Add Reading', () => {
  async function renderAddReading(settings?) {
    const result = await renderBatchDetail(settings);
    await pressButton('Add reading');
    return result;
  }

  it('shows the previous weight', async () => {
    await renderAddReading();

    expect(screen.getByText('Last time 1,080 g, 7 days ago')).toBeOnTheScreen();
  });

  it('shows the weight before a back-dated time as the previous weight', async () => {
    await renderAddReading();

    await pickDate('Date and time', '2026-12-20 09:00');

    expect(screen.getByText(/^Last time 1,200 g/)).toBeOnTheScreen();
  });

  it('shows the loss while the weight is typed', async () => {
    await renderAddReading();

    await typeText('Weight', '900');

    expect(screen.getByText('25.0% loss')).toBeOnTheScreen();
  });

  it('updates the summary after saving', async () => {
    await renderAddReading();

    await typeText('Weight', '900');
    await pressButton('Save reading');

    expect(screen.getByText('From 1,200 g · 120 g to go')).toBeOnTheScreen();
  });

  it('saves a negative temperature through the sign button', async () => {
    await renderAddReading();

    await typeText('Temperature', '2,5');
    await pressButton('Switch between plus and minus');
    await pressButton('Save reading');

    expect(screen.getByText('−2.5 °C')).toBeOnTheScreen();
  });

  it('shows a saved temperature and humidity of 0', async () => {
    await renderAddReading();

    await typeText('Temperature', '0');
    await typeText('Humidity', '0');
    await pressButton('Save reading');

    expect(screen.getByText('0 °C · 0% RH')).toBeOnTheScreen();
  });

  it('takes pounds and ounces in two inputs', async () => {
    await renderAddReading({ weightUnit: 'lb_oz' });

    await typeText('Weight, pounds', '2');
    await typeText('Weight, ounces', '3');
    await pressButton('Save reading');

    expect(screen.getByText('2 lb 3 oz')).toBeOnTheScreen();
  });

  it('writes once for a double tap on Save', async () => {
    const { listWeights } = await renderAddReading();
    await typeText('Weight', '900');
    const saveButton = screen.getByRole('button', { name: 'Save reading' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await settleApp();

    expect(listWeights()).toEqual([1080, 900]);
  });

  it('stays open with the typed weight and a message when the write fails', async () => {
    const { testDatabase } = await renderAddReading();
    await typeText('Weight', '900');
    testDatabase.failStatements(/^insert/);

    await pressButton('Save reading');

    expect(screen.getByRole('alert', { name: /could not be saved/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('900');
  });

  it('saves on a second attempt after a failed write', async () => {
    const { testDatabase, listWeights } = await renderAddReading();
    await typeText('Weight', '900');
    testDatabase.failStatements(/^insert/);
    await pressButton('Save reading');

    testDatabase.clearFailure();
    await pressButton('Save reading');

    expect(listWeights()).toEqual([1080, 900]);
  });

  it('asks before closing with typed values', async () => {
    await renderAddReading();
    await typeText('Weight', '900');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('removes the new reading on Undo', async () => {
    const { listWeights } = await renderAddReading();
    await typeText('Weight', '900');
    await pressButton('Save reading');

    await pressButton('Undo');

    expect(listWeights()).toEqual([1080]);
  });

  describe('with a weight more than 30% from the previous one', () => {
    async function submitUnusualWeight() {
      const result = await renderAddReading();
      await typeText('Weight', '540');
      await pressButton('Save reading');
      return result;
    }

    it('saves only after confirmation', async () => {
      const { listWeights } = await submitUnusualWeight();
      expect(listWeights()).toEqual([1080]);

      await pressButton('Yes, save it');

      expect(listWeights()).toEqual([1080, 540]);
    });

    it('withdraws the question when the weight is edited', async () => {
      await submitUnusualWeight();

      await typeText('Weight', '54');

      expect(screen.queryByRole('button', { name: 'Yes, save it' })).toBeNull();
    });

    it('records a cut that keeps the drying since the previous weight', async () => {
      await submitUnusualWeight();

      await pressButton('I cut or coated it');
      await typeText('Weight before', '840');
      await pressButton('Save adjustment');

      expect(screen.getByText('Cut · 840 g to 540 g')).toBeOnTheScreen();
      expect(screen.getByText('30.0% / 35%')).toBeOnTheScreen();
    });

    it('does not offer a week-old weight as the weight before the cut', async () => {
      await submitUnusualWeight();

      await pressButton('I cut or coated it');

      expect(screen.getByLabelText('Weight before')).toHaveDisplayValue('');
    });

    it('asks before closing the adjustment that took the weight', async () => {
      await submitUnusualWeight();
      await pressButton('I cut or coated it');

      await pressButton('Close');

      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });

    it('saves the other measures without the weight that became a cut', async () => {
      const { listWeights } = await renderAddReading();
      await typeText('Humidity', '75');
      await typeText('Weight', '540');
      await pressButton('Save reading');
      await pressButton('I cut or coated it');
      await typeText('Weight before', '840');
      await pressButton('Save adjustment');

      await pressButton('Save reading');

      expect(listWeights()).toEqual([1080, null]);
    });
  });
});

describe('a stored reading', () => {
  async function swipeReading() {
    fireEvent(screen.getByText('1,080 g'), 'swipeableOpenStartDrag');
    await settleApp();
  }

  it('is edited through a swipe', async () => {
    const { listWeights } = await renderBatchDetail();

    await swipeReading();
    await pressButton('Edit');
    await typeText('Weight', '1075');
    await pressButton('Save reading');

    expect(listWeights()).toEqual([1075]);
  });

  it('is deleted through a swipe', async () => {
    await renderBatchDetail();

    await swipeReading();
    await pressButton('Delete');

    expect(screen.getByText('No readings yet')).toBeOnTheScreen();
  });

  it('is deleted through a screen-reader action', async () => {
    const { listWeights } = await renderBatchDetail();

    fireEvent(screen.getByText('1,080 g'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await settleApp();

    expect(listWeights()).toEqual([]);
  });

  it('comes back unchanged on Undo of its deletion', async () => {
    const { testDatabase } = await renderBatchDetail();
    const expectedRows = testDatabase.listRows('readings');
    await pressButton(/1,080 g/);
    await pressButton('Delete reading');

    await pressButton('Undo');

    expect(testDatabase.listRows('readings')).toEqual(expectedRows);
  });

  it('keeps its grams when only the note is edited in ounces', async () => {
    const { listWeights } = await renderBatchDetail({ weightUnit: 'oz' });

    await pressButton(/38.1 oz/);
    await typeText('Note', 'Retied');
    await pressButton('Save reading');

    expect(listWeights()).toEqual([1080]);
  });
});

it('shows the error of a cut that gains weight under its field', async () => {
  await renderBatchDetail();
  await pressButton('Batch menu');
  await pressButton(/^Adjust weight/);

  await pressByRole('radio', 'I cut some off');
  await typeText('Weight before', '1000');
  await typeText('Weight after', '1100');
  await pressButton('Save adjustment');

  expect(screen.getByRole('alert', { name: /must be lower than before/ })).toBeOnTheScreen();
});

it('questions an unusual weight before an adjustment', async () => {
  await renderBatchDetail();
  await pressButton('Batch menu');
  await pressButton(/^Adjust weight/);

  await typeText('Weight before', '8400');
  await typeText('Weight after', '700');
  await pressButton('Save adjustment');

  expect(screen.getByRole('alert', { name: 'Is 8,400 g right?' })).toBeOnTheScreen();
});

it('questions an unusual weight at the move to aging', async () => {
  await renderBatchDetail();
  await pressButton('Move to next stage');

  await typeText('Weight at the start of aging', '70');
  await pressButton('Move to aging');

  expect(screen.getByRole('alert', { name: 'Is 70 g right?' })).toBeOnTheScreen();
});
