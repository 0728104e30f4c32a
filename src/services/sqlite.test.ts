import { openDatabaseAsync } from 'expo-sqlite';

import { connectSqlite, MAX_PREPARED_STATEMENT_COUNT } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const getAllAsync = jest.fn();
const statement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };
const database = { prepareAsync: jest.fn(), execAsync: jest.fn(), closeAsync: jest.fn() };
let connection;

beforeEach(async () => {
  jest.resetAllMocks();
  openDatabaseAsync.mockResolvedValue(database);
  database.prepareAsync.mockResolvedValue(statement);
  statement.executeForRawResultAsync.mockResolvedValue({ getAllAsync });
  connection = await connectSqlite('test.db');
});

it('opens a connection that no earlier launch shares', () => {
  expect(openDatabaseAsync).toHaveBeenCalledWith('test.db', { useNewConnection: true });
});

it('binds the parameters and returns the rows as arrays', async () => {
  getAllAsync.mockResolvedValue([['coppa', 1800, null]]);
  expect(await connection.query('select ?, ?, ?', ['coppa', 1800, null])).toEqual([
    ['coppa', 1800, null],
  ]);
  expect(database.prepareAsync).toHaveBeenCalledWith('select ?, ?, ?');
  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(['coppa', 1800, null]);
});

it('prepares a repeated statement once', async () => {
  await connection.query('select ?', [1]);
  await connection.query('select ?', [2]);
  expect(database.prepareAsync).toHaveBeenCalledTimes(1);
});

it('finalizes one statement when the cache overflows', async () => {
  for (let index = 0; index <= MAX_PREPARED_STATEMENT_COUNT; index++) {
    await connection.query(`select ${index}`);
  }
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('finalizes the cached statements at close', async () => {
  await connection.query('select 1');
  await connection.close();
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it.each([
  ['the first step', statement.executeForRawResultAsync],
  ['a later step', getAllAsync],
])('rejects and finalizes the statement when %s fails', async (_step, nativeFunction) => {
  nativeFunction.mockRejectedValue(new Error('database or disk is full'));
  await expect(connection.query('select 1')).rejects.toThrow('database or disk is full');
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('passes several statements to execAsync unprepared', async () => {
  await connection.execute('BEGIN; COMMIT');
  expect(database.execAsync).toHaveBeenCalledWith('BEGIN; COMMIT');
  expect(database.prepareAsync).not.toHaveBeenCalled();
});

it('closes the database', async () => {
  await connection.close();
  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});
