import { OVERSIZED_APKS } from '../../support/apk/oversizedApks';
import { readFromBytes } from '../../support/apk/readTestApk';

test.each(OVERSIZED_APKS)('refuses $name', async ({ buildFile, reason }) => {
  await expect(readFromBytes(buildFile())).rejects.toMatchObject({ reason });
});
