import { createAddressNumbering } from '../../src/domain/capture/addressFilters';
import {
  keepKernelRelease,
  keepLines,
  keepMounts,
  keepProperties,
} from '../../src/domain/capture/textFilters';
import {
  keepList,
  keepRecord,
  keepScalarFact,
} from '../../src/domain/capture/valueFilters';
import { assertEqual } from './support/assertEqual';

export async function runChecks() {
  assertEqual(
    keepRecord(keepScalarFact)({
      mode: {
        missing: 'denied',
        detail: 'java.lang.SecurityException: uid 10123',
      },
    }),
    { mode: { missing: 'denied', detail: 'java.lang.SecurityException' } },
    'an exception',
  );
  assertEqual(
    keepProperties(['ro.hardware'])(
      '[ro.serialno]: [1A2B]\n[ro.hardware]: [qcom]\n',
    ),
    '[ro.hardware]: [qcom]\n',
    'properties',
  );
  assertEqual(
    keepLines(['processor'])('processor\t: 0\nSerial\t: 1a2b\n'),
    'processor\t: 0',
    'cpuinfo',
  );
  assertEqual(
    keepMounts(['/'])(
      '/dev/root / ext4 ro,seclabel 0 0\n/dev/fuse /storage/1A2B-3C4D fuse rw 0 0\n',
    ),
    '<redacted> / ext4 ro 0 0\n',
    'mounts',
  );
  assertEqual(
    keepKernelRelease('4.14.190-alice-perf+'),
    '4.14.190-<redacted>-perf+',
    'a kernel release',
  );
  assertEqual(
    keepList(createAddressNumbering())(['AA', 'BB', 'AA']),
    ['<address 1>', '<address 2>', '<address 1>'],
    'addresses',
  );
}
