import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  type DebuggingSwitches,
  setDebuggingSwitches,
} from '../phones/audit/auditState';
import { assertDumpSize, decodeGetpropDump } from '../phones/audit/getpropDump';
import type { SimulatedPhone } from '../phones/simulatedPhone';
import { changeAndroidSetting } from '../phones/system/changeAndroidSetting';
import { CheckboxControl, FileControl, PanelSection } from './controls';

const DEBUGGING_CONTROLS: [keyof DebuggingSwitches, string][] = [
  ['areDeveloperOptionsEnabled', 'Developer options'],
  ['isUsbEnabled', 'USB debugging'],
  ['isWirelessEnabled', 'Wireless debugging'],
];

export function AuditControls({
  phone,
}: {
  phone: SimulatedPhone;
}): ReactElement {
  const { debugging, areDebugSettingsMasked, hasWorkProfile } = useStore(
    phone.audit,
  );
  const isDumpLoaded = useStore(
    phone.system,
    state => state.getpropDump !== null,
  );

  function setDump(getpropDump: string | null): void {
    phone.system.setState({ getpropDump });
  }

  async function loadDump(file: File): Promise<void> {
    assertDumpSize(file.size);
    setDump(decodeGetpropDump(new Uint8Array(await file.arrayBuffer())));
  }

  return (
    <PanelSection title="Security">
      {DEBUGGING_CONTROLS.map(([key, label]) => (
        <CheckboxControl
          key={key}
          label={label}
          value={debugging[key]}
          onChange={value =>
            changeAndroidSetting(phone, () =>
              setDebuggingSwitches(phone, { [key]: value }),
            )
          }
        />
      ))}
      <CheckboxControl
        label="Android masks these settings from apps"
        value={areDebugSettingsMasked}
        onChange={value =>
          changeAndroidSetting(phone, () =>
            phone.audit.setState({ areDebugSettingsMasked: value }),
          )
        }
      />
      <CheckboxControl
        label="Work profile"
        value={hasWorkProfile}
        onChange={value =>
          changeAndroidSetting(phone, () =>
            phone.audit.setState({ hasWorkProfile: value }),
          )
        }
      />
      <FileControl label="Load a getprop dump" onLoad={loadDump} />
      {isDumpLoaded && (
        <>
          <p>A dump is loaded. Every fact that it does not hold is absent.</p>
          <button type="button" onClick={() => setDump(null)}>
            Unload the dump
          </button>
        </>
      )}
    </PanelSection>
  );
}
