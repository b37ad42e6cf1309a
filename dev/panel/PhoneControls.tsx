import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PhoneProfile } from '../phones/profiles';
import type { SimulatedPhone } from '../phones/simulatedPhone';
import { CheckboxControl, PanelSection, SelectControl } from './controls';

const PROFILE_LABELS: Record<PhoneProfile, string> = {
  stock: 'stock: an ordinary phone',
  managed: 'managed: by an employer',
  rooted: 'rooted: unlocked',
  watched: 'watched: monitored',
  silent: 'silent: every read fails',
  crowded: 'crowded: 1,000 apps',
};

export function PhoneControls({
  phone,
}: {
  phone: SimulatedPhone;
}): ReactElement {
  const { isForeground, isStorageFull } = useStore(phone.system);
  return (
    <PanelSection title="Simulated phone">
      <SelectControl
        label="Profile"
        value={phone.profile}
        options={PROFILE_LABELS}
        onChange={profile => location.assign(`?phone=${profile}`)}
      />
      <CheckboxControl
        label="Sonda is in the foreground"
        value={isForeground}
        onChange={value => phone.system.setState({ isForeground: value })}
      />
      <CheckboxControl
        label="Storage is full"
        value={isStorageFull}
        onChange={value => phone.system.setState({ isStorageFull: value })}
      />
    </PanelSection>
  );
}
