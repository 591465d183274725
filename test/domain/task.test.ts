import { runTask, scaleProgress, TaskCancelledError, type Task } from '../../src/domain/task';

function* countSlowly(): Task<string> {
  for (const progress of [0.25, 0.5]) {
    jest.advanceTimersByTime(100);
    yield progress;
  }
  return 'done';
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));

it('reports progress at each pause', async () => {
  const onProgress = jest.fn();

  await runTask(scaleProgress(countSlowly(), 0.5, 1), { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.625], [0.75]]);
});

it('stops at the first pause after its signal is aborted', async () => {
  const controller = new AbortController();

  const result = runTask(countSlowly(), { signal: controller.signal, onProgress: () => controller.abort() });

  await expect(result).rejects.toThrow(TaskCancelledError);
});
