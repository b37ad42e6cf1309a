import {
  createSimulatedPhone,
  type SimulatedPhone,
} from '../../../dev/phones/simulatedPhone';
import { describeHeader } from '../../../src/components/screens/Dashboard/dashboardModel';
import { createFakeDeviceProbe } from '../../support/FakeDeviceProbe';
import { createLocalization } from '../../support/localization';

async function readTitle(phone: SimulatedPhone) {
  const osSummary = await createFakeDeviceProbe({}, phone).getOsSummary();
  return describeHeader(osSummary, createLocalization()).title;
}

test('the title names the manufacturer before a model code', async () => {
  expect(await readTitle(createSimulatedPhone('managed'))).toBe(
    'Samsung SM-S911B',
  );
});

test('the title prefers the marketing name to the model code', async () => {
  const phone = createSimulatedPhone('stock');
  phone.system.setState({
    getpropDump: [
      '[ro.product.manufacturer]: [Xiaomi]',
      '[ro.product.model]: [M2012K11AC]',
      '[ro.product.marketname]: [Redmi K40]',
    ].join('\n'),
  });
  expect(await readTitle(phone)).toBe('Xiaomi Redmi K40');
});
