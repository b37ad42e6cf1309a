import fc from 'fast-check';
import { removeApp, updateApp } from '../../../dev/phones/apps/appsState';
import { PACKAGE_NAMES } from '../../../dev/phones/apps/packageNames';
import { createSigning } from '../../../dev/phones/apps/simulatedApp';
import {
  createSimulatedPhone,
  type SimulatedPhone,
} from '../../../dev/phones/simulatedPhone';
import { setServiceEnabled } from '../../../dev/phones/watch/watchState';
import { compareInventories } from '../../../src/domain/watch/inventory/compareInventories';
import { createInventory } from '../../../src/domain/watch/inventory/inventory';
import {
  readInventory,
  writeInventory,
} from '../../../src/store/inventoryRecords';
import { createMemoryStore } from '../../support/memoryStore';
import { surveyPhone } from './surveySupport';

const { chat } = PACKAGE_NAMES;

async function readPhoneInventory(
  changePhone?: (phone: SimulatedPhone) => void,
) {
  const phone = createSimulatedPhone('stock');
  changePhone?.(phone);
  return createInventory(await surveyPhone(phone), '2026-10-20T12:00:00.000Z')!;
}

async function listChanges(changePhone: (phone: SimulatedPhone) => void) {
  return compareInventories(
    await readPhoneInventory(),
    await readPhoneInventory(changePhone),
  ).changes;
}

function createChatChange(kind: string, powers: string[] = []) {
  return { kind, packageName: chat, label: 'Bubble Chat', powers };
}

test('an unchanged phone has no changes', async () => {
  expect(
    compareInventories(await readPhoneInventory(), await readPhoneInventory()),
  ).toEqual({ changes: [], isComplete: true });
});

test('reports an added app with its powers', async () => {
  const older = await readPhoneInventory(phone => removeApp(phone, chat));
  expect(compareInventories(older, await readPhoneInventory()).changes).toEqual(
    [createChatChange('added', ['microphone', 'camera'])],
  );
});

test('reports a removed app', async () => {
  expect(await listChanges(phone => removeApp(phone, chat))).toEqual([
    createChatChange('removed'),
  ]);
});

test('reports only the power that was gained', async () => {
  expect(
    await listChanges(phone =>
      setServiceEnabled(phone, chat, 'accessibility', true),
    ),
  ).toEqual([createChatChange('powersGained', ['screen'])]);
});

test('reports a power that was revoked', async () => {
  const older = await readPhoneInventory(phone =>
    setServiceEnabled(phone, chat, 'accessibility', true),
  );
  expect(compareInventories(older, await readPhoneInventory()).changes).toEqual(
    [createChatChange('powersLost', ['screen'])],
  );
});

test('reports a replaced signer', async () => {
  expect(
    await listChanges(phone =>
      updateApp(phone, chat, { signing: createSigning('other key') }),
    ),
  ).toEqual([createChatChange('signerChanged')]);
});

test('distinguishes key rotation from a replaced signer', async () => {
  expect(
    await listChanges(phone =>
      updateApp(phone, chat, { signing: createSigning(chat, 'next key') }),
    ),
  ).toEqual([createChatChange('signerRotated')]);
});

test('an unread fact is never a change, in either direction', async () => {
  const fullInventory = await readPhoneInventory();
  const faultsArbitrary = fc.dictionary(
    fc.constantFrom(
      'readEnabledServices',
      'readPackageDetails',
      'readPackageLabels',
      'readPackageRoles',
      'readPackageVisibility',
      'readDeviceBasics',
    ),
    fc.constantFrom('throw', 'denied', 'invalid'),
  );
  await fc.assert(
    fc.asyncProperty(
      faultsArbitrary,
      fc.boolean(),
      async (faults, hasVendorFilter) => {
        const partialInventory = await readPhoneInventory(phone => {
          phone.system.setState({ faults });
          phone.apps.setState({ hasVendorFilter });
        });
        expect(
          compareInventories(fullInventory, partialInventory).changes,
        ).toEqual([]);
        expect(
          compareInventories(partialInventory, fullInventory).changes,
        ).toEqual([]);
      },
    ),
    { numRuns: 40 },
  );
});

test('a comparison with unread facts is marked incomplete', async () => {
  const partialInventory = await readPhoneInventory(phone =>
    phone.system.setState({ faults: { readEnabledServices: 'denied' } }),
  );
  expect(
    compareInventories(partialInventory, await readPhoneInventory()).isComplete,
  ).toBe(false);
});

test('a stored inventory reads back unchanged', async () => {
  const storage = createMemoryStore();
  const inventory = await readPhoneInventory();
  writeInventory(storage, 'inventory', inventory);
  expect(readInventory(storage, 'inventory')).toEqual(inventory);
});
