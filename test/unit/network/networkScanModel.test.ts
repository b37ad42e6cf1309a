import { selectScanView } from '../../../src/components/screens/NetworkScan/networkScanModel';
import { createScan, HOME_TARGET } from '../../support/networkScans';

const LAST_VIEW = { scan: createScan(), target: HOME_TARGET };

test('the last result stays while the phone is off Wi-Fi', () => {
  expect(selectScanView(LAST_VIEW, { status: 'notConnected' })).toBe(LAST_VIEW);
});

test('the last result is hidden on another network', () => {
  const target = { ...HOME_TARGET, ssid: 'Café' };
  expect(selectScanView(LAST_VIEW, { status: 'ready', target })).toEqual({
    scan: null,
    target,
  });
});
