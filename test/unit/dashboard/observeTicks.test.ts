import { observeTicks } from '../../../src/hooks/observeTicks';

jest.useFakeTimers();

function createRead(durationMs: number) {
  return jest.fn(() => new Promise(resolve => setTimeout(resolve, durationMs)));
}

afterEach(() => jest.clearAllTimers());

test('a fast read runs once per interval', async () => {
  const readValue = createRead(10);
  observeTicks(readValue, 1000).subscribe();
  await jest.advanceTimersByTimeAsync(9000);
  expect(readValue).toHaveBeenCalledTimes(9);
});

test('ticks during a slow read are skipped instead of queued', async () => {
  const readValue = createRead(2500);
  observeTicks(readValue, 1000).subscribe();
  await jest.advanceTimersByTimeAsync(9000);
  expect(readValue).toHaveBeenCalledTimes(3);
});

test('a read that finishes after unsubscription is not emitted', async () => {
  const onValue = jest.fn();
  const subscription = observeTicks(createRead(500), 1000).subscribe(onValue);
  await jest.advanceTimersByTimeAsync(1200);
  subscription.unsubscribe();
  await jest.advanceTimersByTimeAsync(9000);
  expect(onValue).not.toHaveBeenCalled();
});
