import { WRITE_USE_CASES } from './writeUseCases';
import { createSampleApp } from '../support/sampleApp';

async function prepareUseCase({ prepare, run }) {
  const { app, testDatabase } = await createSampleApp();
  const preparedValue = await prepare?.(app);
  testDatabase.statements.length = 0;
  return { app, testDatabase, runUseCase: () => run(app, preparedValue) };
}

describe.each(Object.entries(WRITE_USE_CASES))('%s', (_name, useCase) => {
  it('changes the database when no statement fails', async () => {
    const { testDatabase, runUseCase } = await prepareUseCase(useCase);
    const tablesBefore = testDatabase.dumpTables();

    await runUseCase();

    expect(testDatabase.dumpTables()).not.toEqual(tablesBefore);
  });

  it('rejects and changes nothing, whichever of its statements fails', async () => {
    const successfulRun = await prepareUseCase(useCase);
    await successfulRun.runUseCase();
    const statementCount = successfulRun.testDatabase.statements.length;
    const { app, testDatabase, runUseCase } = await prepareUseCase(useCase);
    const expectedTables = testDatabase.dumpTables();
    const expectedSettings = app.settingsStore.getState();

    for (let failingNumber = 1; failingNumber <= statementCount; failingNumber++) {
      testDatabase.statements.length = 0;
      testDatabase.failStatements(() => testDatabase.statements.length === failingNumber);

      await expect(runUseCase()).rejects.toThrow(/Injected failure|Failed query/);

      expect(testDatabase.dumpTables()).toEqual(expectedTables);
      expect(app.settingsStore.getState()).toEqual(expectedSettings);
    }
  });
});
