import { decode, encode } from '@dnsquery/dns-packet';
import {
  createServiceRecords,
  encodeDnsReply,
} from '../../../dev/phones/network/replyPackets';
import { mergeHost } from '../../../src/domain/network/mergeHost';
import { HOSTNAME_PRIORITIES } from '../../../src/domain/network/networkHost';
import {
  buildMdnsBrowseQuery,
  readMdnsReply,
} from '../../../src/domain/network/packets/mdns';
import { createInvalidMdnsReplies } from '../../support/invalidMdnsReplies';
import { HOME_TARGET } from '../../support/networkScans';

const SENDER = '192.168.1.20';
const ADDRESS_RECORD = {
  type: 'A',
  name: 'nas.local',
  data: SENDER,
  ttl: 10,
} as const;

function readPayload(payload: Uint8Array) {
  return readMdnsReply({ address: SENDER, port: 5353, payload });
}

function readService(
  type: string,
  label: string,
  txt: string[],
  address = SENDER,
) {
  const records = createServiceRecords(
    { type, label, txt, port: 80 },
    'device.local',
    address,
  );
  return mergeHost(SENDER, readPayload(encodeDnsReply(records)), HOME_TARGET);
}

test('a browse query asks the mDNS group for the PTR records of a type', () => {
  const { address, port, payload } = buildMdnsBrowseQuery('_ipp._tcp');
  expect(`${address}:${port}`).toBe('224.0.0.251:5353');
  expect(decode(payload).questions).toEqual([
    { type: 'PTR', class: 'IN', name: '_ipp._tcp.local' },
  ]);
});

test.each([
  ['_ipp._tcp', 'Office', ['ty=Laser 9'], { name: 'Office', model: 'Laser 9' }],
  [
    '_googlecast._tcp',
    'id-5f1c',
    ['fn=Salón', 'md=Chromecast'],
    { name: 'Salón', model: 'Chromecast' },
  ],
  [
    '_raop._tcp',
    '00005E005301@Den',
    ['md=0,1,2'],
    { name: 'Den', model: null, mac: '00:00:5E:00:53:01' },
  ],
  [
    '_airplay._tcp',
    'Den',
    ['deviceid=00:00:5e:00:53:02'],
    { mac: '00:00:5E:00:53:02' },
  ],
  [
    '_workstation._tcp',
    'nas [00:00:5e:00:53:03]',
    [],
    { name: null, mac: '00:00:5E:00:53:03' },
  ],
  ['_sonos._tcp', 'RINCON_00005E00530401400@Den', [], { name: 'Den' }],
  ['_esphomelib._tcp', 'plug-1', ['friendly_name=Kettle'], { name: 'Kettle' }],
  ['_matter._tcp', '2906C908D115D362', [], { name: null }],
])('reads a %s instance', (type, label, txt, expected) => {
  expect(readService(type, label, txt)).toMatchObject({
    ...expected,
    hostname: 'device.local',
    services: [type],
  });
});

test.each([
  [
    'a speaker group',
    '_googlecast._tcp',
    'id-5f1c',
    ['fn=Upstairs', 'md=Google Cast Group'],
  ],
  ['a printer that it shares', '_ipp._tcp', 'Laser 9 @ study', ['ty=Laser 9']],
])('does not name a host after %s', (_description, type, label, txt) => {
  expect(readService(type, label, txt)).toMatchObject({
    name: null,
    model: null,
  });
});

test("does not read a file server's icon as its model", () => {
  expect(
    readService('_device-info._tcp', 'NAS', ['model=Xserve']).model,
  ).toBeNull();
});

test.each([
  'Android.local',
  'Android-2.local',
  'Android_4KQ7ZP2M.local',
  '7b0c1f52-3e9d-4a68-9c41-00005e005300.local',
])("ranks the generated hostname %s below the router's name", name => {
  const [hostname] = readPayload(encodeDnsReply([{ ...ADDRESS_RECORD, name }]));
  expect(hostname.priority).toBeLessThan(HOSTNAME_PRIORITIES.reverseDns);
});

test('ignores a service that the sender relays for another address', () => {
  expect(
    readService('_ipp._tcp', 'Office', ['ty=Laser 9'], '192.168.1.99'),
  ).toMatchObject({ hostname: null, name: null, model: null, services: [] });
});

test('ignores a withdrawn record', () => {
  expect(readPayload(encodeDnsReply([{ ...ADDRESS_RECORD, ttl: 0 }]))).toEqual(
    [],
  );
});

test('ignores the known answers of a query', () => {
  expect(
    readPayload(encode({ type: 'query', answers: [ADDRESS_RECORD] })),
  ).toEqual([]);
});

test('skips records of other types', () => {
  const payload = encodeDnsReply([
    { type: 'AAAA', name: 'nas.local', data: 'fe80::1' },
    ADDRESS_RECORD,
  ]);
  expect(readPayload(payload)).toMatchObject([
    { field: 'hostname', value: 'nas.local' },
  ]);
});

test.each(Object.entries(createInvalidMdnsReplies(SENDER)))(
  'drops the invalid reply "%s"',
  (_name, payload) => {
    expect(readPayload(payload)).toEqual([]);
  },
);
