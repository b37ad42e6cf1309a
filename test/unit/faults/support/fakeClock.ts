// The longest timeout of any probe call is five minutes.
const MAX_DURATION_MS = 360_000;
const MAX_IDLE_TURNS = 5;

export function installFakeClock() {
  beforeAll(() => {
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
  });
  afterAll(() => {
    jest.useRealTimers();
  });
}

/**
 * Fires fake timers until `work` settles, and rejects if it never would. No
 * timer fires while one of `realOperations` is pending.
 */
export async function runUntilSettled<Result>(
  work: Promise<Result>,
  realOperations: Promise<unknown>[] = [],
) {
  const deadline = Date.now() + MAX_DURATION_MS;
  let isSettled = false;
  let idleTurnCount = 0;
  const markSettled = () => (isSettled = true);
  work.then(markSettled, markSettled);
  while (idleTurnCount < MAX_IDLE_TURNS && Date.now() < deadline) {
    await new Promise(resolve => setImmediate(resolve));
    if (isSettled) return work;
    if (realOperations.length > 0) {
      await Promise.allSettled(realOperations.splice(0));
    } else if (jest.getTimerCount() > 0) {
      jest.advanceTimersToNextTimer();
    } else {
      idleTurnCount += 1;
    }
  }
  throw new Error('The promise never settles.');
}
