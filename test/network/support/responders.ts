// The UDP services of the test LAN. create-network.sh runs this in its namespace.
import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';
import { appendFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { answerQuery } from '../../../dev/phones/network/answerQuery';
import { DESKTOP, ROUTER } from '../../../dev/phones/network/homeDevices';
import { encodeSsdpReply } from '../../../dev/phones/network/replyPackets';
import {
  DNS_PORT,
  MDNS_GROUP,
  NETBIOS_PORT,
  SSDP_GROUP,
} from '../../../src/domain/network/packets/datagram';
import { createInvalidMdnsReplies } from '../../support/invalidMdnsReplies';
import {
  ANNOUNCED_PORT,
  CONNECTION_LOG_PATH,
  FLOODING_ADDRESS,
  NETBIOS_ADDRESS,
  ROUTER_ADDRESS,
} from './testNetwork';

const FLOOD_ROUND_COUNT = 1000;

const DEVICES = new Map([
  [ROUTER_ADDRESS, ROUTER],
  [NETBIOS_ADDRESS, DESKTOP],
]);

async function startResponder(
  address: string,
  port: number,
  createReplies: (query: Uint8Array) => Uint8Array[],
): Promise<Socket> {
  const socket = createSocket('udp4', (query, sender) => {
    for (const reply of createReplies(query)) {
      socket.send(reply, sender.port, sender.address);
    }
  });
  await once(socket.bind(port, address), 'listening');
  return socket;
}

function startSimulatedDevice(address: string, port: number): Promise<Socket> {
  return startResponder(address, port, payload =>
    answerQuery({ address, port, payload }, DEVICES).map(
      reply => reply.payload,
    ),
  );
}

async function startResponders(): Promise<void> {
  await startSimulatedDevice(ROUTER_ADDRESS, DNS_PORT);
  await startSimulatedDevice(NETBIOS_ADDRESS, NETBIOS_PORT);

  const location = `http://${ROUTER_ADDRESS}:${ANNOUNCED_PORT}/root.xml`;
  const ssdpSocket = await startResponder(
    SSDP_GROUP.address,
    SSDP_GROUP.port,
    () => [encodeSsdpReply('InternetGatewayDevice', location)],
  );
  ssdpSocket.addMembership(SSDP_GROUP.address, ROUTER_ADDRESS);

  const replies = Object.values(createInvalidMdnsReplies(FLOODING_ADDRESS));
  await startResponder(FLOODING_ADDRESS, MDNS_GROUP.port, () =>
    Array.from({ length: FLOOD_ROUND_COUNT }, () => replies).flat(),
  );

  writeFileSync(CONNECTION_LOG_PATH, '');
  const server = createServer(connection => {
    appendFileSync(CONNECTION_LOG_PATH, '.');
    connection.end();
  });
  await once(server.listen(ANNOUNCED_PORT, ROUTER_ADDRESS), 'listening');
  console.log('listening');
}

startResponders();
