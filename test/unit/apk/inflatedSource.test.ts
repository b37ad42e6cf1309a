import { deflateSync } from 'fflate';
import { createInflatedSource } from '../../../src/domain/apk/zip/inflatedSource';

function createSource(content, declaredSize) {
  const bytes = deflateSync(content, { level: 0 });
  const readRange = async (offset, length) =>
    bytes.subarray(offset, offset + length);
  return createInflatedSource({ size: bytes.length, readRange }, declaredSize);
}

describe.each([1000, 100_000])('a stream of %d bytes', size => {
  const content = Uint8Array.from({ length: size }, (_, index) => index);

  test('is read whole when it has its declared size', async () => {
    expect(await createSource(content, size).readRange(0, size)).toEqual(
      content,
    );
  });

  test('is refused when it exceeds its declared size', async () => {
    await expect(createSource(content, 10).readRange(0, 10)).rejects.toThrow(
      RangeError,
    );
  });
});
