import { expect } from '@playwright/test';
import type { Preview } from '../support/Preview';

function getConsentButton(preview: Preview) {
  return preview.getButton(preview.translate('attestation:consent.action'));
}

export async function openAttestation(preview: Preview) {
  await preview.openTab('Security');
  await preview.app.getByTestId('open-attestation').click();
  await expect(getConsentButton(preview)).toBeVisible();
}

export async function startAttestation(preview: Preview) {
  await getConsentButton(preview).click();
  await expect(getConsentButton(preview)).toBeHidden();
}
