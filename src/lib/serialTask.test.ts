import { createSerialTask } from './serialTask';
import { flushTasks } from '../../tests/support/time';

it('merges the requests that arrive during a run into one further run', async () => {
  const task = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 100)));
  const requestRun = createSerialTask(task);
  requestRun();
  await flushTasks();

  requestRun();
  requestRun();
  await jest.advanceTimersByTimeAsync(1000);

  expect(task).toHaveBeenCalledTimes(2);
});

it('runs again after a run has rejected', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('First run')).mockResolvedValue(undefined);
  const requestRun = createSerialTask(task);
  await expect(requestRun()).rejects.toThrow('First run');

  await expect(requestRun()).resolves.toBeUndefined();
});
