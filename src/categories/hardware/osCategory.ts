import { calculatePatchAgeDays } from '../../domain/hardware/os';
import type { CategoryDefinition } from '../CategoryDefinition';
import { formatDeviceName, joinKnownParts } from './formatters';
import { createOsSections, type OsData } from './osSections';

export const osCategory: CategoryDefinition<OsData> = {
  id: 'os',
  icon: 'layer-group',
  titleKey: 'hardware:os.title',
  isLive: true,

  async readData(probe) {
    const [os, uptime, selinuxMode, debugging] = await Promise.all([
      probe.getOs(),
      probe.getUptime(),
      probe.getSelinuxMode(),
      probe.getDebuggingState(),
    ]);
    const patchAgeDays =
      os.securityPatch === null
        ? null
        : calculatePatchAgeDays(os.securityPatch, Date.now());
    return { os, uptime, patchAgeDays, selinuxMode, debugging };
  },

  async refreshData(probe, previousData) {
    return { ...previousData, uptime: await probe.getUptime() };
  },

  describeData(data, localization) {
    const { os } = data;
    const deviceName = formatDeviceName(os);
    const releaseName = os.release && `Android ${os.release}`;
    const badges = [releaseName, os.sdk === null ? null : `API ${os.sdk}`];
    return {
      summary: joinKnownParts(releaseName, deviceName),
      hero: {
        label: localization.t('hardware:os.device'),
        headline: deviceName,
        badges: badges.filter(badge => badge !== null),
      },
      sections: createOsSections(data, localization),
    };
  },
};
