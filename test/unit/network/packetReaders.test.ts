import { decode } from '@dnsquery/dns-packet';
import fc from 'fast-check';
import { PRINTER } from '../../../dev/phones/network/homeDevices';
import {
  createServiceRecords,
  encodeDnsReply,
  encodeNetbiosReply,
  encodeSsdpReply,
} from '../../../dev/phones/network/replyPackets';
import { mergeHost } from '../../../src/domain/network/mergeHost';
import { readMdnsReply } from '../../../src/domain/network/packets/mdns';
import {
  buildNetbiosQuery,
  readNetbiosReply,
} from '../../../src/domain/network/packets/netbios';
import {
  buildReverseDnsQuery,
  readReverseDnsReply,
} from '../../../src/domain/network/packets/reverseDns';
import {
  buildSsdpSearch,
  readSsdpReply,
} from '../../../src/domain/network/packets/ssdp';
import { HOME_TARGET } from '../../support/networkScans';

const SENDER = '192.168.1.20';
const REVERSE_NAME = '20.1.168.192.in-addr.arpa';
const MDNS_REPLY = encodeDnsReply(
  createServiceRecords(PRINTER.mdnsServices[0], 'printer.local', SENDER),
);
const NETBIOS_REPLY = encodeNetbiosReply('STUDY-PC', '00005e005301');
const SSDP_REPLY = encodeSsdpReply(
  'MediaServer',
  'http://example.com/root.xml',
);

function createReply(payload: Uint8Array) {
  return { address: SENDER, port: 0, payload };
}

function encodePtrReply(hostname: string) {
  return encodeDnsReply([{ type: 'PTR', name: REVERSE_NAME, data: hostname }]);
}

describe('NetBIOS', () => {
  test('the query is the 50-byte node status request', () => {
    expect(Buffer.from(buildNetbiosQuery(SENDER).payload).toString('hex')).toBe(
      `00010000000100000000000020434b${'41'.repeat(30)}0000210001`,
    );
  });

  test('reads the workstation name and the MAC', () => {
    expect(
      readNetbiosReply(createReply(NETBIOS_REPLY)).map(({ value }) => value),
    ).toEqual(['netbios', 'STUDY-PC', '00:00:5E:00:53:01']);
  });

  test('drops the all-zero MAC that Samba sends', () => {
    const reply = createReply(encodeNetbiosReply('NAS', '000000000000'));
    expect(readNetbiosReply(reply).map(({ field }) => field)).toEqual([
      'service',
      'hostname',
    ]);
  });

  test('drops a reply whose name table is truncated', () => {
    expect(
      readNetbiosReply(createReply(NETBIOS_REPLY.subarray(0, 100))),
    ).toEqual([]);
  });
});

describe('SSDP', () => {
  test('the search ends with an empty line', () => {
    expect(Buffer.from(buildSsdpSearch().payload).toString()).toMatch(
      /^M-SEARCH \* HTTP\/1\.1\r\n.*ST: ssdp:all\r\n\r\n$/s,
    );
  });

  test('reads the device type and discards the location', () => {
    expect(
      readSsdpReply(createReply(SSDP_REPLY)).map(({ value }) => value),
    ).toEqual(['upnp:MediaServer']);
  });

  test('reads a percent-encoded name', () => {
    const text =
      'HTTP/1.1 200 OK\r\nst: upnp:rootdevice\r\nDLNADeviceName.lge.com: Den%20TV\r\n\r\n';
    expect(
      readSsdpReply(createReply(Buffer.from(text))).map(({ value }) => value),
    ).toEqual(['upnp', 'Den TV']);
  });

  test.each([
    ['a Roku', 'ST: roku:ecp', ['upnp:Roku']],
    [
      'the Wake-on-LAN MAC',
      'ST: upnp:rootdevice\r\nWAKEUP: MAC=00:00:5e:00:53:01;Timeout=10',
      ['upnp', '00:00:5E:00:53:01'],
    ],
  ])('reads %s', (_description, headers, expectedValues) => {
    const payload = Buffer.from(`HTTP/1.1 200 OK\r\n${headers}\r\n\r\n`);
    expect(
      readSsdpReply(createReply(payload)).map(({ value }) => value),
    ).toEqual(expectedValues);
  });

  test('ignores a search request', () => {
    expect(readSsdpReply(buildSsdpSearch())).toEqual([]);
  });

  test('drops an oversized reply', () => {
    expect(
      readSsdpReply(
        createReply(Buffer.concat([SSDP_REPLY, Buffer.alloc(2048)])),
      ),
    ).toEqual([]);
  });
});

describe('reverse DNS', () => {
  test('the query does not request recursion', () => {
    expect(
      decode(buildReverseDnsQuery('192.168.1.1', SENDER).payload),
    ).toMatchObject({ flag_rd: false, questions: [{ name: REVERSE_NAME }] });
  });

  test('reads the hostname of the queried address', () => {
    const reply = {
      address: '192.168.1.1',
      port: 53,
      payload: encodePtrReply('nas.lan'),
    };
    expect(readReverseDnsReply(reply)).toMatchObject([
      { ip: SENDER, value: 'nas.lan' },
    ]);
  });

  test('ignores a hostname that repeats the address', () => {
    expect(readReverseDnsReply(createReply(encodePtrReply(SENDER)))).toEqual(
      [],
    );
  });
});

describe.each([
  ['mDNS', readMdnsReply, MDNS_REPLY],
  ['reverse DNS', readReverseDnsReply, encodePtrReply('nas.lan')],
  ['NetBIOS', readNetbiosReply, NETBIOS_REPLY],
  ['SSDP', readSsdpReply, SSDP_REPLY],
])('the %s reader', (_protocol, readReply, validPayload) => {
  test('reads nothing from random bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 600, size: 'max' }), payload => {
        expect(readReply(createReply(payload))).toEqual([]);
      }),
    );
  });

  test('yields only printable text from a corrupted reply', () => {
    const mutation = fc.tuple(fc.nat(validPayload.length - 1), fc.nat(255));
    fc.assert(
      fc.property(fc.array(mutation, { minLength: 1 }), mutations => {
        const payload = validPayload.slice();
        for (const [offset, byte] of mutations) payload[offset] = byte;
        const host = mergeHost(
          SENDER,
          readReply(createReply(payload)),
          HOME_TARGET,
        );
        expect(Object.values(host).join()).not.toMatch(/\p{Cc}/u);
      }),
      { numRuns: 1000 },
    );
  });
});

test('every truncation of a DNS message is dropped', () => {
  for (let length = 0; length < MDNS_REPLY.length; length += 1) {
    expect(readMdnsReply(createReply(MDNS_REPLY.subarray(0, length)))).toEqual(
      [],
    );
  }
});
