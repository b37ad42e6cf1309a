import {
  assertDumpSize,
  decodeGetpropDump,
  MAX_DUMP_BYTES,
} from '../../../dev/phones/audit/getpropDump';
import { parseGetprop } from '../../../src/domain/system/getprop';

const WINDOWS_DUMP = '\ufeff[ro.product.model]: [Teléfono]\r\n';

test.each([
  ['UTF-8 with a BOM', Buffer.from(WINDOWS_DUMP)],
  ['UTF-16LE, as PowerShell writes it', Buffer.from(WINDOWS_DUMP, 'utf16le')],
  ['UTF-16BE', Buffer.from(WINDOWS_DUMP, 'utf16le').swap16()],
])('decodes %s', (_name, bytes) => {
  expect(parseGetprop(decodeGetpropDump(bytes)).get('ro.product.model')).toBe(
    'Teléfono',
  );
});

test.each([
  ['an empty file', ' \n', 'the file is empty'],
  ['a binary file', 'PK\x03\x04\0\0', 'the file is binary'],
  ['build.prop', '# begin\nro.build.id=X\n', 'like build.prop'],
  [
    'an adb error',
    'adb: device unauthorized.\n',
    '"adb: device unauthorized."',
  ],
  ['two dumps', '[ro.a]: [1]\n[ro.a]: [2]\n', 'more than one dump: "ro.a"'],
])('refuses %s and names the cause', (_name, text, expectedMessage) => {
  expect(() => decodeGetpropDump(Buffer.from(text))).toThrow(expectedMessage);
});

test('refuses only a file above the size limit', () => {
  expect(() => assertDumpSize(MAX_DUMP_BYTES)).not.toThrow();
  expect(() => assertDumpSize(MAX_DUMP_BYTES + 1)).toThrow(
    'the limit is 2097152',
  );
});
