import { parseCpuinfo } from '../../../src/domain/hardware/cpu/cpuinfo';
import type { SimulatedPhone } from '../simulatedPhone';
import { changeAndroidSetting } from '../system/changeAndroidSetting';

const CPU_PROPERTY_KEY =
  /^ro\.(soc\.|hardware$|board\.platform$|product\.cpu\.)/;

/** Replaces the phone's CPU by the one that `text` describes. */
export function loadCpuinfo(phone: SimulatedPhone, text: string): void {
  if (parseCpuinfo(text) === null) {
    throw new Error('The file has no "processor" or "CPU part" line');
  }
  const { capture, getpropDump, properties } = phone.system.getState();
  if (capture !== null || getpropDump !== null) {
    throw new Error(
      'Unload the getprop dump or capture first: it has priority',
    );
  }
  const otherProperties = Object.entries(properties).filter(
    ([key]) => !CPU_PROPERTY_KEY.test(key),
  );
  changeAndroidSetting(phone, () => {
    phone.hardware.setState({ loadedCpuinfo: text, offlineCoreIndexes: [] });
    phone.system.setState({ properties: Object.fromEntries(otherProperties) });
  });
}
