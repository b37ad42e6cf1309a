import { firstValueFrom, lastValueFrom, of, timeout } from 'rxjs';
import { removeApp } from '../../../../dev/phones/apps/appsState';
import { PACKAGE_NAMES } from '../../../../dev/phones/apps/packageNames';
import { createAppReport } from '../../../../src/components/screens/AppDetail/appReport';
import { DEFAULT_SORT_ORDER } from '../../../../src/components/screens/Apps/appSorting';
import { createSearchIndex } from '../../../../src/components/screens/Apps/appsModel';
import { getValueOrNull } from '../../../../src/domain/facts';
import type { Scenario } from '../support/runScenario';
import { formatter, i18n } from '../support/strictI18n';

const DETAIL_CONTEXT = {
  ...formatter,
  t: i18n.getFixedT(null, 'apps'),
  translateCommon: i18n.getFixedT(null, 'common'),
};

export const APP_SCENARIOS: Record<string, Scenario> = {
  appList: async ({ probe }) => {
    const { list, progress } = await lastValueFrom(probe.observeApps());
    const apps = getValueOrNull(list.apps) ?? [];
    const { entries } = createSearchIndex(apps, [], DEFAULT_SORT_ORDER);
    const rows = entries.map(({ app }) => [
      app.label,
      app.sizeB && formatter.formatBytes(app.sizeB),
      app.installedAt && formatter.formatDate(app.installedAt),
      app.updatedAt && formatter.formatDate(app.updatedAt),
    ]);
    return { content: [rows, progress, await probe.getUsageAccess()] };
  },

  appDetail: async ({ probe }) => {
    const lookup = await probe.getApp(PACKAGE_NAMES.chat);
    if (lookup.status !== 'found') return { content: lookup };
    const translatePermissions = i18n.getFixedT(null, 'permissions');
    return {
      content: [
        createAppReport(lookup, DETAIL_CONTEXT, translatePermissions, []),
        await probe.getAppIcon(PACKAGE_NAMES.chat),
      ],
    };
  },

  appRemoval: async ({ probe, phone }) => {
    const change = firstValueFrom(
      probe
        .observePackageChanges()
        .pipe(timeout({ first: 1000, with: () => of(null) })),
    );
    removeApp(phone, PACKAGE_NAMES.chat);
    return { content: await change };
  },

  customRun: async ({ probe }) => {
    const activities = await probe.listExportedActivities(PACKAGE_NAMES.chat);
    const activity = activities?.[0];
    const isLaunched =
      activity && (await probe.launch(PACKAGE_NAMES.chat, activity.className));
    return { content: [activities, isLaunched] };
  },
};
