import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { decodeTextFile } from '../../src/domain/text/decodeTextFile';
import { loadCpuinfo } from '../phones/hardware/loadCpuinfo';
import type { SimulatedPhone } from '../phones/simulatedPhone';
import {
  CheckboxControl,
  FileControl,
  PanelSection,
  PercentControl,
} from './controls';

const HOTPLUG_CORE_INDEX = 4;

export function HardwareControls({
  phone,
}: {
  phone: SimulatedPhone;
}): ReactElement {
  const state = useStore(phone.hardware);
  const { setState } = phone.hardware;

  async function loadCpuinfoFile(file: File): Promise<void> {
    const bytes = new Uint8Array(await file.arrayBuffer());
    loadCpuinfo(phone, decodeTextFile(bytes));
  }

  return (
    <PanelSection title="Hardware">
      <PercentControl
        label="CPU load"
        value={state.cpuLoadPct}
        onChange={cpuLoadPct => setState({ cpuLoadPct })}
      />
      <CheckboxControl
        label={`Core ${HOTPLUG_CORE_INDEX} is offline`}
        value={state.offlineCoreIndexes.includes(HOTPLUG_CORE_INDEX)}
        onChange={isOffline =>
          setState({
            offlineCoreIndexes: isOffline ? [HOTPLUG_CORE_INDEX] : [],
          })
        }
      />
      <CheckboxControl
        label="Charging"
        value={state.isCharging}
        onChange={isCharging => setState({ isCharging })}
      />
      <FileControl label="Load /proc/cpuinfo" onLoad={loadCpuinfoFile} />
      <p>Sensor listeners held: {state.sensorListenerCount}</p>
    </PanelSection>
  );
}
