import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { fromEvent, map, merge } from 'rxjs';
import { App } from '../src/App';
import { createDeviceProbe } from '../src/probe/DeviceProbe';
import type { Services } from '../src/services/types';
import { Panel } from './panel/Panel';
import { PHONE_PROFILES } from './phones/profiles';
import { createSimulatedPhone } from './phones/simulatedPhone';
import { createSimulatedSource } from './phones/simulatedSource';
import type { PreviewHandle } from './PreviewHandle';
import { createBrowserPicker } from './services/browserPicker';
import { createBrowserStorage } from './services/browserStorage';
import { createFileCrashReporter } from './services/fileCrashReporter';
import { createSimulatedServices } from './services/simulatedServices';

// Detaches inactive tabs, which is the default on Android.
enableScreens();

const requestedProfile = new URLSearchParams(location.search).get('phone');
const phone = createSimulatedPhone(
  PHONE_PROFILES.find(profile => profile === requestedProfile) ?? 'stock',
);

const callCounts: PreviewHandle['callCounts'] = {};
const source = createSimulatedSource(phone, method => {
  callCounts[method] = (callCounts[method] ?? 0) + 1;
});
window.sondaPreview = { phone, callCounts };

const services: Omit<Services, 'probe'> = {
  ...createSimulatedServices(phone),
  storage: createBrowserStorage(phone),
  picker: createBrowserPicker(phone),
  crashReporter: createFileCrashReporter(),
  uncaughtError$: merge(
    fromEvent<ErrorEvent>(window, 'error').pipe(map(event => event.error)),
    fromEvent<PromiseRejectionEvent>(window, 'unhandledrejection').pipe(
      map(event => event.reason),
    ),
  ),
  getSystemLocale: () => navigator.language,
};

const appRoot = createRoot(document.getElementById('root')!);
let launchCount = 0;

function launchApp(): void {
  launchCount += 1;
  const probe = createDeviceProbe(source);
  appRoot.render(<App key={launchCount} services={{ ...services, probe }} />);
}

launchApp();
// A dump or a capture is another phone, so no cached fact may carry over.
phone.system.subscribe((state, previousState) => {
  if (
    state.capture !== previousState.capture ||
    state.getpropDump !== previousState.getpropDump
  ) {
    launchApp();
  }
});

createRoot(document.getElementById('panel')!).render(<Panel phone={phone} />);
