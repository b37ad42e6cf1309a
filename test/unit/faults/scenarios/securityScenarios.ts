import {
  STATUS_BY_VERDICT,
  listClaimComparisons,
} from '../../../../src/components/screens/Attestation/attestationModel';
import { createAppSurvey } from '../../../../src/domain/watch/appSurvey';
import { findPowerHolders } from '../../../../src/domain/watch/powerHolders';
import { formatReportText } from '../../../../src/i18n/formatReportText';
import { createAuditStore } from '../../../../src/store/auditStore';
import {
  loadIndicators,
  writeImportedList,
} from '../../../../src/store/indicatorRecords';
import { StoreScope } from '../../../../src/store/storeScope';
import { PACKAGE_NAMES } from '../../../../dev/phones/apps/packageNames';
import {
  SAMPLE_YAML,
  createEntry,
  createTestIndex,
} from '../../../support/watch/indicatorFixtures';
import type { Scenario } from '../support/runScenario';
import { formatter, i18n } from '../support/strictI18n';

const INDICATORS = {
  entries: [createEntry({ packageNames: [PACKAGE_NAMES.monitoringApp] })],
  skippedValueCount: 0,
};

export const SECURITY_SCENARIOS: Record<string, Scenario> = {
  audit: async services => {
    writeImportedList(services.storage, INDICATORS);
    const store = createAuditStore(new StoreScope(services));
    await store.getState().runAudit();
    const { summary, details, inventory, errorText } = store.getState();
    if (summary === null || details === null) throw new Error(errorText!);

    const restartedStore = createAuditStore(new StoreScope(services));
    restartedStore.getState().loadDetails();
    const saved = restartedStore.getState();
    if (saved.details === null || (inventory && saved.inventory === null)) {
      throw new Error('The saved audit cannot be read back.');
    }

    const report = { summary: { ...summary, id: '1', name: 'Audit' }, details };
    return {
      content: formatReportText(report, i18n, formatter),
      passes: [...details.checks, ...details.findings]
        .filter(({ status }) => status === 'pass')
        .map(({ id }) => id),
    };
  },

  whoCanWatch: async ({ probe }) => {
    const survey = createAppSurvey(
      await probe.getSurveyFacts(),
      createTestIndex(),
    );
    const { userApps, isComplete } = findPowerHolders(survey, 'screen');
    return {
      content: survey.flaggedApps,
      passes: isComplete && userApps.length === 0 ? ['noScreenReaders'] : [],
    };
  },

  bundledIndicators: async services => {
    services.phone.watch.setState({
      indicatorAsset: Uint8Array.from(Buffer.from(SAMPLE_YAML)),
    });
    return { content: (await loadIndicators(services)).lists };
  },

  attestation: async ({ probe }) => {
    const result = await probe.attestHardware();
    if (result.kind === 'failed') return { content: result.reason };
    const t = i18n.getFixedT(null, 'attestation');
    return {
      content: listClaimComparisons(result, t, formatter),
      passes:
        STATUS_BY_VERDICT[result.verdict] === 'pass' ? [result.verdict] : [],
    };
  },
};
