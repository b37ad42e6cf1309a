import { createFakeDeviceProbe } from '../../support/FakeDeviceProbe';
import { runScan } from '../../support/networkScans';
import { createCompromisedPhone } from './support/compromisedPhone';
import { installFakeClock, runUntilSettled } from './support/fakeClock';

installFakeClock();

test.each([
  [undefined, 'completed'],
  ['throw', 'failed'],
] as const)(
  'a scan whose sendScanDatagrams fault is %s ends as %s',
  async (fault, expectedReason) => {
    const phone = createCompromisedPhone();
    phone.system.setState({ faults: { sendScanDatagrams: fault } });

    const scan = await runUntilSettled(
      runScan(createFakeDeviceProbe({}, phone)),
    );

    expect(scan.endReason).toBe(expectedReason);
  },
);
