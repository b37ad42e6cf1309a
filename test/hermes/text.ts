import { decodeTextFile } from '../../src/domain/text/decodeTextFile';
import { normalizeSearchText } from '../../src/domain/text/normalizeSearchText';
import { sanitizeText } from '../../src/domain/text/sanitizeText';
import { assertEqual } from './support/assertEqual';

export async function runChecks() {
  assertEqual(
    decodeTextFile(Uint8Array.of(0xff, 0xfe, 0xe9, 0)),
    'é',
    'UTF-16 text',
  );
  assertEqual(decodeTextFile(Uint8Array.of(0xc3, 0xa9)), 'é', 'UTF-8 text');
  assertEqual(normalizeSearchText(' CÂMERA '), 'camera', 'search text');
  assertEqual(sanitizeText('a\u202eb'), 'a<U+202E>b', 'sanitized text');
}
