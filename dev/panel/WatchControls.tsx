import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { SimulatedPhone } from '../phones/simulatedPhone';
import { changeAndroidSetting } from '../phones/system/changeAndroidSetting';
import {
  COMPANY_CERTIFICATE,
  COMPANY_PROXY,
  type WatchState,
} from '../phones/watch/watchState';
import { AppAccessControls } from './AppAccessControls';
import { CheckboxControl, FileControl, PanelSection } from './controls';

export function WatchControls({
  phone,
}: {
  phone: SimulatedPhone;
}): ReactElement {
  const state = useStore(phone.watch);
  const updateState = (changes: Partial<WatchState>) =>
    changeAndroidSetting(phone, () => phone.watch.setState(changes));
  return (
    <PanelSection title="Who can watch">
      <AppAccessControls phone={phone} />
      <CheckboxControl
        label="Screen lock set"
        value={state.isDeviceSecure}
        onChange={isDeviceSecure => updateState({ isDeviceSecure })}
      />
      <CheckboxControl
        label="User certificate authority"
        value={state.userCertificates.length > 0}
        onChange={isInstalled =>
          updateState({
            userCertificates: isInstalled ? [COMPANY_CERTIFICATE] : [],
          })
        }
      />
      <CheckboxControl
        label="Proxy"
        value={state.defaultProxy !== null}
        onChange={isSet =>
          updateState({ defaultProxy: isSet ? COMPANY_PROXY : null })
        }
      />
      <FileControl
        label="Bundle an ioc.yaml"
        onLoad={async file =>
          updateState({
            indicatorAsset: new Uint8Array(await file.arrayBuffer()),
          })
        }
      />
    </PanelSection>
  );
}
