import type { PhoneProfile } from '../../../dev/phones/profiles';
import { createSimulatedPhone } from '../../../dev/phones/simulatedPhone';
import { writeReport } from '../../../src/store/reportRecords';
import { createFakeDeviceProbe } from '../../support/FakeDeviceProbe';
import { createMemoryStore } from '../../support/memoryStore';
import type { Preview } from '../support/Preview';

/**
 * Saves "Report 1", "Report 2" and so on, a week apart and with the ids 1, 2…,
 * from audits of `profiles`. `overrides` replaces stored text by key. Call it
 * before the app first reads its reports.
 */
export async function seedReports(
  preview: Preview,
  profiles: PhoneProfile[],
  overrides: Record<string, string> = {},
) {
  const storage = createMemoryStore();
  for (const [index, profile] of profiles.entries()) {
    const probe = createFakeDeviceProbe({}, createSimulatedPhone(profile));
    const { summary, details, inventory } = await probe.runAudit();
    const id = String(index + 1);
    const createdAt = new Date(
      Date.UTC(2025, 0, 6 + index * 7, 9),
    ).toISOString();
    writeReport(
      storage,
      {
        summary: { ...summary, id, name: `Report ${id}`, createdAt },
        details,
      },
      inventory,
    );
  }
  const entries = storage
    .getAllKeys()
    .map(key => [key, overrides[key] ?? storage.getString(key)!]);
  await preview.page.evaluate(savedEntries => {
    for (const [key, text] of savedEntries)
      localStorage.setItem(`sonda:${key}`, text);
  }, entries);
}
