import fc from 'fast-check';
import { createFact } from '../../../dev/phones/responses';
import { createInternalUsage } from '../../../src/domain/hardware/storage';
import { createTestPhone } from './testPhone';

test.each([
  ['the retail size', 128e9, 110e9, 128e9],
  ['128 GB reported as 128 GiB', 128 * 2 ** 30, 110e9, 128e9],
  ['a doubled size', 256e9, 110e9, 128e9],
  ['a small chip that the system half fills', 16e9, 5.5e9, 16e9],
  ['a size below the data partition', 64e9, 110e9, 110e9],
  ['no size', null, 110e9, 110e9],
])(
  'finds the capacity given %s',
  (_, reportedB, dataPartitionB, expectedTotalB) => {
    const usage = createInternalUsage(
      createFact({ totalB: dataPartitionB, availableB: 1e9 }),
      createFact(reportedB),
    );

    expect(usage).toEqual({
      totalB: expectedTotalB,
      usedB: expectedTotalB - 1e9,
    });
  },
);

test('the reported capacity never changes the available space', () => {
  const sizeArbitrary = fc.integer({ min: 1, max: 2e12 });
  fc.assert(
    fc.property(
      sizeArbitrary,
      sizeArbitrary,
      sizeArbitrary,
      (usedB, availableB, reportedB) => {
        const usage = createInternalUsage(
          createFact({ totalB: usedB + availableB, availableB }),
          createFact(reportedB),
        );

        expect(usage && usage.totalB - usage.usedB).toBe(availableB);
      },
    ),
  );
});

test('lists a USB drive but not the emulated volume', async () => {
  const { externalVolumes } =
    await createTestPhone('rooted').probe.getStorage();

  expect(externalVolumes).toMatchObject([
    { description: 'SanDisk USB drive', state: 'mounted' },
  ]);
});

test('an unreadable volume list is not an empty one', async () => {
  const { phone, probe } = createTestPhone();
  phone.system.setState({ faults: { readStorageDetails: 'throw' } });

  expect((await probe.getStorage()).externalVolumes).toBeNull();
});

test('reads the data partition’s file system from the mount table', async () => {
  expect((await createTestPhone().probe.getStorage()).fileSystem).toBe('f2fs');
});
