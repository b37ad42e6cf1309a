import { isImplausiblyFull } from '../../../src/domain/network/scanResult';
import { createHost, createScan } from '../../support/networkScans';

test.each([
  [254, 254, 24, true],
  [253, 254, 24, false],
  [14, 14, 28, false],
])(
  'isImplausiblyFull with %i of %i hosts in a /%i is %s',
  (hostCount, addressCount, prefixLength, expected) => {
    const hosts = Array.from({ length: hostCount }, (_, index) =>
      createHost(index + 1),
    );
    const range = {
      firstAddress: '192.168.1.1',
      lastAddress: `192.168.1.${addressCount}`,
      prefixLength,
    };
    expect(isImplausiblyFull(createScan({ hosts, range }))).toBe(expected);
  },
);
