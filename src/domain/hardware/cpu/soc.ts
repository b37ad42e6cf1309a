import type { RawCpuIdentity } from '../../../probe/schemas/hardware/cpu';
import type { SystemProperties } from '../../system/getprop';
import { getVendorText, normalizeVendorText } from '../factValues';
import type { Cpuinfo } from './cpuinfo';

export interface Soc {
  manufacturer: string | null;
  /** As the phone reports it, often a part code such as "SM8550". */
  model: string | null;
  /** The retail family of `model`. Its "+" and "for Galaxy" bins share a code. */
  familyName: string | null;
}

const MANUFACTURER_NAMES = new Map([
  ['QTI', 'Qualcomm'],
  ['MEDIATEK', 'MediaTek'],
  ['HISILICON', 'HiSilicon'],
]);

// Codes that are sold under unrelated names (SM6375, MT6833) are left out, as
// are platforms that other chips report (SDM660 on a Snapdragon 636).
const FAMILY_NAMES_BY_CODE = new Map([
  ['MSM8996', 'Snapdragon 820/821'],
  ['MSM8998', 'Snapdragon 835'],
  ['SDM845', 'Snapdragon 845'],
  ['SM7450', 'Snapdragon 7 Gen 1'],
  ['SM7475', 'Snapdragon 7+ Gen 2'],
  ['SM7550', 'Snapdragon 7 Gen 3'],
  ['SM7675', 'Snapdragon 7+ Gen 3'],
  ['SM8150', 'Snapdragon 855/860'],
  ['SM8250', 'Snapdragon 865/870'],
  ['SM8350', 'Snapdragon 888'],
  ['SM8450', 'Snapdragon 8 Gen 1'],
  ['SM8475', 'Snapdragon 8+ Gen 1'],
  ['SM8550', 'Snapdragon 8 Gen 2'],
  ['SM8635', 'Snapdragon 8s Gen 3'],
  ['SM8650', 'Snapdragon 8 Gen 3'],
  ['SM8735', 'Snapdragon 8s Gen 4'],
  ['SM8750', 'Snapdragon 8 Elite'],
  ['SM8850', 'Snapdragon 8 Elite Gen 5'],
  ['MT6983', 'Dimensity 9000'],
  ['MT6985', 'Dimensity 9200'],
  ['S5E8825', 'Exynos 1280'],
  ['S5E8835', 'Exynos 1380'],
  ['S5E8845', 'Exynos 1480'],
  ['S5E8855', 'Exynos 1580'],
  ['S5E9925', 'Exynos 2200'],
  ['S5E9945', 'Exynos 2400/2400e'],
]);

function findSocModel(
  identity: RawCpuIdentity,
  cpuinfo: Cpuinfo | null,
  properties: SystemProperties | null,
): string | null {
  // On ARM, "model name" holds only the architecture and revision.
  const x86ModelName = cpuinfo?.parts.length === 0 ? cpuinfo.modelName : null;
  return (
    getVendorText(identity.socModel) ??
    normalizeVendorText(cpuinfo?.hardware) ??
    normalizeVendorText(x86ModelName) ??
    normalizeVendorText(properties?.get('ro.soc.model')) ??
    normalizeVendorText(properties?.get('ro.board.platform')) ??
    getVendorText(identity.buildHardware)
  );
}

function findFamilyName(model: string): string | null {
  // cpuinfo puts the code last: "Qualcomm Technologies, Inc SM8350".
  const code = model.slice(model.lastIndexOf(' ') + 1).toUpperCase();
  return FAMILY_NAMES_BY_CODE.get(code) ?? null;
}

export function identifySoc(
  identity: RawCpuIdentity,
  cpuinfo: Cpuinfo | null,
  properties: SystemProperties | null,
): Soc {
  const manufacturer =
    getVendorText(identity.socManufacturer) ??
    normalizeVendorText(properties?.get('ro.soc.manufacturer'));
  const model = findSocModel(identity, cpuinfo, properties);
  return {
    manufacturer:
      MANUFACTURER_NAMES.get(manufacturer?.toUpperCase() ?? '') ?? manufacturer,
    model,
    familyName: model === null ? null : findFamilyName(model),
  };
}
