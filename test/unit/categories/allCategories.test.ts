import {
  PHONE_PROFILES,
  type PhoneProfile,
} from '../../../dev/phones/profiles';
import { createSimulatedPhone } from '../../../dev/phones/simulatedPhone';
import { setPermissionState } from '../../../dev/phones/system/systemState';
import { CATEGORIES } from '../../../src/categories';
import { formatReport } from '../../../src/categories/report';
import type { CategoryRow } from '../../../src/categories/rows';
import type { RuntimePermission } from '../../../src/services/types';
import { createFakeDeviceProbe } from '../../support/FakeDeviceProbe';
import { createLocalization } from '../../support/localization';
import { createMemoryStore } from '../../support/memoryStore';

const NETWORK_ADDRESS =
  /\b(10|192)(\.\d{1,3}){3}\b|([\da-f]{2}:){5}|\b(fe80|2001):/i;
const localization = createLocalization();

async function readCategoriesWithAllPermissions(profile: PhoneProfile) {
  const phone = createSimulatedPhone(profile);
  for (const permission of Object.keys(phone.system.getState().permissions)) {
    setPermissionState(phone, permission as RuntimePermission, 'granted');
  }
  const probe = createFakeDeviceProbe({}, phone);
  return Promise.all(
    CATEGORIES.map(async category => {
      const data = await category.readData(probe, createMemoryStore());
      return {
        title: category.id,
        ...category.describeData(data, localization),
      };
    }),
  );
}

function listRowTexts(row: CategoryRow): readonly string[] {
  if (row.kind !== 'value') return [row.label];
  if ('items' in row.value) return row.value.items;
  return 'text' in row.value ? [row.value.text] : [];
}

describe.each(PHONE_PROFILES.filter(profile => profile !== 'silent'))(
  'the full report of %s',
  profile => {
    let categories: Awaited<
      ReturnType<typeof readCategoriesWithAllPermissions>
    >;
    const createReport = (includesSensitiveRows: boolean) =>
      formatReport(
        categories,
        { includesSensitiveRows, createdAt: 0 },
        localization,
      );

    beforeAll(async () => {
      categories = await readCategoriesWithAllPermissions(profile);
    });

    test('holds network addresses only on request', () => {
      expect(createReport(true)).toMatch(NETWORK_ADDRESS);
      expect(createReport(false)).not.toMatch(NETWORK_ADDRESS);
    });

    test('repeats no sensitive value in a title or in another row', () => {
      const sensitiveTexts = categories
        .flatMap(category => category.sections)
        .flatMap(section => section.rows)
        .filter(row => row.isSensitive)
        .flatMap(listRowTexts)
        // The country code GB is also a unit.
        .filter(text => text !== 'GB');
      const report = createReport(false);
      expect(sensitiveTexts).not.toEqual([]);
      expect(sensitiveTexts.filter(text => report.includes(text))).toEqual([]);
    });
  },
);
