import { openDatabaseAsync } from 'expo-sqlite';

import { connectSqlite } from './sqlite';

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

it('finalizes the statement only after its last row is read', async () => {
  getAllAsync.mockImplementation(async () => {
    await Promise.resolve();
    expect(statement.finalizeAsync).not.toHaveBeenCalled();
    return [[1], [2]];
  });
  await connection.query('delete from "readings" returning "sequence"');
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
