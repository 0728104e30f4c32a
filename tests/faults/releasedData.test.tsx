import { readFileSync } from 'node:fs';

import { screen } from 'expo-router/testing-library';

import { MIGRATIONS } from '@/db/migrations';
import { createAppContext } from '@/state/appContext';

import { renderApp } from '../support/renderApp';
import { createTestApp, createTestDevice } from '../support/testDevice';

const FORMAT_VERSIONS = MIGRATIONS.map((_migration, index) => index + 1);

function listSchema({ runSql }) {
  return runSql('select name, sql from sqlite_master order by name');
}

describe.each(FORMAT_VERSIONS)('a database of format version %d', (version) => {
  function createRestoredDevice() {
    const device = createTestDevice({ plan: 'pro' });
    const fixturePath = `${__dirname}/../fixtures/database-v${version}.sql`;
    device.testDatabase.runSql(readFileSync(fixturePath, 'utf8'));
    return device;
  }

  it('has rows in every table', () => {
    const tables = createRestoredDevice().testDatabase.dumpTables();

    expect(Object.keys(tables).filter((name) => tables[name].length === 0)).toEqual([]);
  });

  it('opens with every stored value', async () => {
    const device = createRestoredDevice();
    const expectedTables = device.testDatabase.dumpTables();

    await createAppContext(device);

    expect(device.testDatabase.dumpTables()).toMatchObject(expectedTables);
  });

  it('ends with the schema of a fresh install', async () => {
    const device = createRestoredDevice();

    await createAppContext(device);

    expect(listSchema(device.testDatabase)).toEqual(
      listSchema((await createTestApp()).testDatabase),
    );
  });

  it('shows the adjusted loss of a stored batch', async () => {
    await renderApp(createRestoredDevice(), '/batches/lamb');

    expect(screen.getByText('25.5% / 30%')).toBeOnTheScreen();
  });
});
