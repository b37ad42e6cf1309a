import { z } from 'zod';
import { FactReader } from '../../../src/probe/factReader';
import { defineFact } from '../../../src/probe/schemas/defineFact';

const TEXT_CALL = { method: 'readSample', schema: z.string(), timeoutMs: 100 };
const FIELDS_CALL = {
  method: 'readSample',
  schema: z.object({
    name: defineFact(z.string()),
    count: defineFact(z.number()),
  }),
};

function createReader(readSample) {
  return new FactReader({ readSample });
}

beforeEach(() => jest.useFakeTimers());

test('returns a valid value', async () => {
  const reader = createReader(async () => '{"value":"text"}');
  expect(await reader.readFact(TEXT_CALL)).toEqual({ value: 'text' });
});

test.each(['', 'null', '{}', '[1]', '{"value":7}', '{"missing":"maybe"}'])(
  'reports the response %j as an error',
  async response => {
    const reader = createReader(async () => response);
    expect(await reader.readFact(TEXT_CALL)).toMatchObject({
      missing: 'error',
    });
  },
);

test('reports a synchronous exception as an error', async () => {
  const reader = createReader(() => {
    throw new Error('binder died');
  });
  expect(await reader.readFact(TEXT_CALL)).toEqual({
    missing: 'error',
    detail: 'Error: binder died',
  });
});

test('reports a call that never settles as a timeout', async () => {
  const pendingFact = createReader(() => new Promise(() => {})).readFact(
    TEXT_CALL,
  );
  await jest.advanceTimersByTimeAsync(100);
  expect(await pendingFact).toEqual({ missing: 'timeout' });
});

test('joins a call that is still running after its timeout', async () => {
  const readSample = jest.fn(() => new Promise(() => {}));
  const reader = createReader(readSample);
  reader.readFact(TEXT_CALL);
  await jest.advanceTimersByTimeAsync(100);
  reader.readFact(TEXT_CALL);
  expect(readSample).toHaveBeenCalledTimes(1);
});

test('starts a new call after the previous one has finished', async () => {
  const readSample = jest.fn(async () => '{"value":"text"}');
  const reader = createReader(readSample);
  await reader.readFact(TEXT_CALL);
  await reader.readFact(TEXT_CALL);
  expect(readSample).toHaveBeenCalledTimes(2);
});

test('never joins commands', () => {
  const readSample = jest.fn(() => new Promise(() => {}));
  const reader = createReader(readSample);
  reader.runCommand(TEXT_CALL);
  reader.runCommand(TEXT_CALL);
  expect(readSample).toHaveBeenCalledTimes(2);
});

test('keeps the valid fields beside an invalid one', async () => {
  const reader = createReader(
    async () => '{"value":{"name":{"value":"a"},"count":{"value":"b"}}}',
  );
  expect(await reader.readFields(FIELDS_CALL)).toMatchObject({
    name: { value: 'a' },
    count: { missing: 'error' },
  });
});

test('keeps the valid fields beside an omitted one', async () => {
  const reader = createReader(async () => '{"value":{"name":{"value":"a"}}}');
  expect(await reader.readFields(FIELDS_CALL)).toMatchObject({
    name: { value: 'a' },
    count: { missing: 'error' },
  });
});

test('gives every field the reason of a denied call', async () => {
  const reader = createReader(async () => '{"missing":"denied"}');
  expect(await reader.readFields(FIELDS_CALL)).toEqual({
    name: { missing: 'denied' },
    count: { missing: 'denied' },
  });
});

test('drops invalid event payloads and continues', () => {
  const onSample = listener => {
    ['1', '{', '"text"', '2'].forEach(payload => listener(payload));
    return { remove() {} };
  };
  const payloads = [];
  new FactReader({ onSample })
    .observeEvent('onSample', z.number())
    .subscribe(payload => payloads.push(payload));
  expect(payloads).toEqual([1, 2]);
});
