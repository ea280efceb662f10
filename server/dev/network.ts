import { once } from 'node:events';
import type { Server } from 'node:net';
import { networkInterfaces } from 'node:os';

export const LOOPBACK_HOST = '127.0.0.1';

/** Returns the bound port. A `port` of 0 selects an ephemeral one. */
export const listenOnLoopback = async (server: Server, port: number): Promise<number> => {
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`expected a TCP address, got ${address}`);
  }
  return address.port;
};

/** The address at which a phone on the same network reaches this machine. */
export const findLanAddress = (): string =>
  Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? LOOPBACK_HOST;
