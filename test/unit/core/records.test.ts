import { z } from 'zod';
import { readRecord, writeRecord } from '../../../src/store/records';
import { createMemoryStore } from '../../support/memoryStore';

const FORMAT = { version: 1, schema: z.string() };

test('stores data with its format version', () => {
  const storage = createMemoryStore();
  writeRecord(storage, 'key', FORMAT, 'text');
  expect(storage.getString('key')).toBe('{"version":1,"data":"text"}');
});

test.each([
  '',
  '{',
  'null',
  '{"version":1,"data":7}',
  '{"version":2,"data":"text"}',
])('reads %j as null', text => {
  expect(
    readRecord(createMemoryStore({ key: text }), 'key', FORMAT),
  ).toBeNull();
});

test('keeps a separate backup of each unreadable text that it overwrites', () => {
  const storage = createMemoryStore({ key: 'first' });
  writeRecord(storage, 'key', FORMAT, 'text');
  storage.set('key', 'second');
  writeRecord(storage, 'key', FORMAT, 'text');
  expect(
    ['unreadable/key/0', 'unreadable/key/1'].map(storage.getString),
  ).toEqual(['first', 'second']);
});

test('returns false when the store rejects the write', () => {
  const storage = createMemoryStore();
  storage.set = () => {
    throw new Error('ENOSPC');
  };
  expect(writeRecord(storage, 'key', FORMAT, 'text')).toBe(false);
});
