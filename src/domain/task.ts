/** Long synchronous work that yields its progress, from 0 to 1, wherever it can be paused. */
export type Task<Result> = Generator<number, Result, void>;

export interface TaskOptions {
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

/** How long a task runs before it lets the event loop handle input and rendering. */
const TIME_SLICE_MS = 25;

/** How many records a task handles between two yields. */
export const ITEMS_PER_STEP = 200;

export class TaskCancelledError extends Error {
  override name = 'TaskCancelledError';
}

/** Creates a function to await between steps of long work. It yields to the event loop once per time slice. */
export function createTimeSlicer(): (onPause?: () => void) => Promise<void> | undefined {
  let sliceStart = Date.now();
  return (onPause) => {
    if (Date.now() - sliceStart < TIME_SLICE_MS) return undefined;
    onPause?.();
    return new Promise((resolve) => {
      setTimeout(() => {
        sliceStart = Date.now();
        resolve();
      }, 0);
    });
  };
}

/** Runs `task` in time slices. Rejects with `TaskCancelledError` once `signal` is aborted. */
export async function runTask<Result>(
  task: Task<Result>,
  { onProgress, signal }: TaskOptions = {},
): Promise<Result> {
  const pauseIfDue = createTimeSlicer();
  for (;;) {
    if (signal?.aborted) throw new TaskCancelledError('The task was cancelled through its signal');
    const step = task.next();
    if (step.done) return step.value;
    await pauseIfDue(() => onProgress?.(step.value));
  }
}

/** Runs `task` to its end without pausing. */
export function runTaskSync<Result>(task: Task<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}

/** Maps the progress of `task` onto the range from `start` to `end` of an enclosing task. */
export function* scaleProgress<Result>(task: Task<Result>, start: number, end: number): Task<Result> {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    yield start + step.value * (end - start);
  }
}

/** Calls `visit` for each of `items`, yielding between batches. */
export function* visitItems<Item>(items: Item[], visit: (item: Item) => void): Task<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    items.slice(start, start + ITEMS_PER_STEP).forEach((item) => visit(item));
    yield start / items.length;
  }
}
