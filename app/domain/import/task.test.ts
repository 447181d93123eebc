import { createTask } from './task';

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

test('lets a pending timer run once the time slice is used up', async () => {
  const task = createTask();
  const handleTimer = jest.fn();
  jest.advanceTimersByTime(50);
  setTimeout(handleTimer, 0);
  const timerCallCount = task.reportProgress('checking', 0.5).then(() => handleTimer.mock.calls.length);
  await jest.runAllTimersAsync();
  expect(await timerCallCount).toBe(1);
});

test('reports progress once per time slice', async () => {
  const onProgress = jest.fn();
  const task = createTask({ onProgress });
  await task.reportProgress('checking', 0.1);
  jest.advanceTimersByTime(50);
  await Promise.all([task.reportProgress('checking', 0.2), jest.runAllTimersAsync()]);
  expect(onProgress.mock.calls).toEqual([[{ phase: 'checking', fraction: 0.2 }]]);
});
