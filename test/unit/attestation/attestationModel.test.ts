import { listClaimComparisons } from '../../../src/components/screens/Attestation/attestationModel';
import type { BootClaims } from '../../../src/domain/attestation/bootClaims';
import type { AttestationJudgement } from '../../../src/domain/attestation/judgeAttestation';
import { createI18n } from '../../../src/i18n/createI18n';
import { getFormatter } from '../../../src/i18n/formatter';
import { judgeChain } from './attestationFixtures';

function compareClaimsWithSystem(system: Partial<BootClaims>) {
  const judgement = judgeChain({ system }) as AttestationJudgement;
  return listClaimComparisons(
    judgement,
    createI18n('en').getFixedT(null, 'attestation'),
    getFormatter('en'),
  );
}

test('different patch months are shown side by side', () => {
  expect(compareClaimsWithSystem({ patchMonth: '2027-01' })).toContainEqual({
    name: 'patchMonth',
    agreement: 'different',
    attestedText: 'Dec 2026',
    systemText: 'Jan 2027',
  });
});

test('a claim that the system does not make is not compared', () => {
  expect(compareClaimsWithSystem({ isLocked: null })).toContainEqual({
    name: 'isLocked',
    agreement: 'notCompared',
    attestedText: 'Locked',
    systemText: null,
  });
});
