import type { AttestationState } from '../../../dev/phones/attestation/attestationState';
import {
  startAttestation,
  openAttestation,
} from '../attestation/attestationActions';
import { runAudit } from '../audit/auditSteps';
import type { ScreenEntry } from '../support/screenCatalog';

function createResultEntry(
  name: string,
  state: Partial<AttestationState>,
): ScreenEntry {
  return {
    name,
    async navigate(preview) {
      await preview.page.evaluate(
        changes => window.sondaPreview.phone.attestation.setState(changes),
        state,
      );
      await openAttestation(preview);
      await startAttestation(preview);
    },
  };
}

export const SCREENS: ScreenEntry[] = [
  { name: 'attestation-consent', navigate: openAttestation },
  createResultEntry('attestation-verified', {}),
  createResultEntry('attestation-contradiction', {
    isBootloaderUnlocked: true,
  }),
  createResultEntry('attestation-software', { keystore: 'software' }),
  { ...createResultEntry('attestation-silent', {}), phone: 'silent' },
  {
    name: 'attestation-audit-finding',
    async prepareSavedData(preview) {
      await preview.page.evaluate(() =>
        window.sondaPreview.phone.attestation.setState({
          isBootloaderUnlocked: true,
        }),
      );
      await openAttestation(preview);
      await startAttestation(preview);
      await preview.app.getByTestId('claim-isLocked').waitFor();
      await preview.restart();
    },
    navigate: runAudit,
  },
];
