import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { KeystoreBehavior } from '../phones/attestation/attestationState';
import type { SimulatedPhone } from '../phones/simulatedPhone';
import { CheckboxControl, PanelSection, SelectControl } from './controls';

const LABEL_BY_BEHAVIOR: Record<KeystoreBehavior, string> = {
  genuine: 'Secure hardware',
  software: 'Software only',
  brokenLink: 'Broken link',
  replayed: 'Replayed answer',
  foreignRoot: 'Foreign root',
  failure: 'Fails',
};

export function AttestationControls({
  phone,
}: {
  phone: SimulatedPhone;
}): ReactElement {
  const state = useStore(phone.attestation);
  const { setState } = phone.attestation;
  return (
    <PanelSection title="Key attestation">
      <SelectControl
        label="Keystore"
        value={state.keystore}
        options={LABEL_BY_BEHAVIOR}
        onChange={keystore => setState({ keystore })}
      />
      <CheckboxControl
        label="Attests an unlocked boot"
        value={state.isBootloaderUnlocked}
        onChange={isBootloaderUnlocked => setState({ isBootloaderUnlocked })}
      />
      <CheckboxControl
        label="Attests an older patch"
        value={state.isPatchLevelOlder}
        onChange={isPatchLevelOlder => setState({ isPatchLevelOlder })}
      />
    </PanelSection>
  );
}
