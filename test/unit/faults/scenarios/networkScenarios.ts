import { firstValueFrom } from 'rxjs';
import { hasEndedEmpty } from '../../../../src/domain/network/scanResult';
import { formatScanText } from '../../../../src/i18n/formatScanText';
import {
  createNetworkScanStore,
  isScanRunning,
} from '../../../../src/store/networkScanStore';
import { createSavedScansStore } from '../../../../src/store/savedScansStore';
import { StoreScope } from '../../../../src/store/storeScope';
import type { Scenario } from '../support/runScenario';
import { formatter, i18n } from '../support/strictI18n';

export const NETWORK_SCENARIOS: Record<string, Scenario> = {
  networkScan: async services => {
    const availability = await firstValueFrom(
      services.probe.observeScanAvailability(),
    );
    if (availability.status !== 'ready') return { content: availability };
    const store = createNetworkScanStore(new StoreScope(services));
    store.getState().startScan(availability.target);
    // Any change of the radios sends a connectivity event.
    setTimeout(() => services.phone.radios.setState({ dnsServers: [] }), 200);
    await new Promise<void>(resolve =>
      store.subscribe(state => isScanRunning(state) || resolve()),
    );
    const scan = store.getState().scan!;

    const { scans } = createSavedScansStore(
      new StoreScope(services),
    ).getState();
    if (scans.length === 0 && !hasEndedEmpty(scan)) {
      throw new Error('The saved scan cannot be read back.');
    }
    const t = i18n.getFixedT(null, 'network');
    return { content: formatScanText(scan, [], t, formatter) };
  },
};
