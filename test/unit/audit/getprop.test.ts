import fc from 'fast-check';
import { parseGetprop } from '../../../src/domain/system/getprop';

function parseToObject(text: string) {
  return Object.fromEntries(parseGetprop(text));
}

test.each([
  ['an empty value', '[a]: []\n', { a: '' }],
  [
    'a value that spans lines',
    '[a]: [x,1\ny,2]\n[b]: [z]\n',
    { a: 'x,1\ny,2', b: 'z' },
  ],
  [
    'a value that ends in a line break',
    '[a]: [0\n]\n[b]: [1]\n',
    { a: '0', b: '1' },
  ],
  ['a CR inside a value', '[a]: [12\r]\r\n[b]: [1]\r\n', { a: '12', b: '1' }],
  ['brackets inside a value', '[a]: [chip [rev 2]]\n', { a: 'chip [rev 2]' }],
  [
    'shell prompts',
    'host:/ # getprop\n[a]: [1]\n[me@pc ~]$ \n[Done]\n',
    { a: '1' },
  ],
  ['indentation and trailing spaces', '    [a]: [1]   \n', { a: '1' }],
  ['a no-break space after the colon', '[a]:\u00a0[1]\n', { a: '1' }],
  [
    'a HAL service key',
    '[init.svc.hal@1.0-x:y]: [running]',
    { 'init.svc.hal@1.0-x:y': 'running' },
  ],
])('parses %s', (_name, text, expected) => {
  expect(parseToObject(text)).toEqual(expected);
});

test('drops a truncated last value instead of reporting part of it', () => {
  expect(parseToObject('[a]: [1]\n[b]: [unlo')).toEqual({ a: '1' });
});

test('an unterminated value does not consume the next property', () => {
  expect(parseToObject('[a]: [1\n[b]: [2]\n')).toEqual({ b: '2' });
});

const keyArbitrary = fc.stringMatching(/^[a-z][\w.@-]{0,20}$/);
const lineArbitrary = fc.stringMatching(/^[\w,]([\w,:=[\] ]{0,20}[\w,])?$/);
const valueArbitrary = fc
  .array(lineArbitrary, { maxLength: 3 })
  .map(lines => lines.join('\n'));
const propertiesArbitrary = fc.dictionary(keyArbitrary, valueArbitrary);

function formatDump(properties: Record<string, string>) {
  return Object.entries(properties)
    .map(([key, value]) => `[${key}]: [${value}]\n`)
    .join('');
}

test('round-trips any properties with any line ending', () => {
  const lineEndingArbitrary = fc.constantFrom('\n', '\r\n', '\r', '\r\r\n');
  fc.assert(
    fc.property(
      propertiesArbitrary,
      lineEndingArbitrary,
      (properties, lineEnding) => {
        const text = formatDump(properties).replaceAll('\n', lineEnding);
        expect(parseToObject(text)).toEqual(properties);
      },
    ),
  );
});

test('reports only keys that occur in arbitrary text', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom('[', ']', ']: [', '\n', '\r', 'a', '[k'),
    size: 'medium',
  });
  fc.assert(
    fc.property(textArbitrary, text => {
      const keys = [...parseGetprop(text).keys()];
      expect(keys.filter(key => !text.includes(`[${key}]: [`))).toEqual([]);
    }),
  );
});

// Quadratic work on 2 MiB would exceed the test timeout.
test.each(['[', '\r', ' ', '[a]: [\n', 'x\n'])(
  'finishes on 2 MiB of %j',
  unit => {
    const filler = unit.repeat(2 ** 21 / unit.length);
    expect(parseGetprop(`[a]: [${filler}\n[b]:${filler}`).size).toBe(0);
  },
);
