// Reads the flags of `npm run dev`, and settles where the app and the API listen.
import { parseArgs } from 'node:util';
import getPort, { portNumbers } from 'get-port';
import { lanNetwork } from 'lan-network';
import { z } from 'zod';

const USUAL_PORTS = { port: 8081, 'api-port': 4000 };
const portNumber = z.coerce.number().int().min(1024).max(65_535);

export interface Addresses {
  isLan: boolean;
  /** The name by which a browser or a phone reaches this computer. */
  host: string;
  appPort: number;
  apiPort: number;
  appUrl: string;
  apiUrl: string;
}

/** The port asked for, or else the first free one from the usual. */
async function choosePort(flag: keyof typeof USUAL_PORTS, asked: string | undefined) {
  const usual = USUAL_PORTS[flag];
  if (asked === undefined) return getPort({ port: portNumbers(usual, usual + 100) });

  const { data: port } = portNumber.safeParse(asked);
  if (!port) throw new Error(`--${flag} must be a number from 1024 to 65535.`);
  if ((await getPort({ port })) === port) return port;
  throw new Error(`Port ${port} is in use. Choose another, or leave out --${flag} for a free one.`);
}

async function lanAddress() {
  // Expo's own setting, for a computer that is on several networks.
  if (process.env.REACT_NATIVE_PACKAGER_HOSTNAME) return process.env.REACT_NATIVE_PACKAGER_HOSTNAME;
  const { address, internal } = await lanNetwork({ noDhcp: true });
  if (internal) throw new Error('--lan needs a network, and this computer is on none.');
  return address;
}

export async function chooseAddresses(args: string[]): Promise<Addresses> {
  const { values } = parseArgs({
    args,
    options: {
      lan: { type: 'boolean', default: false },
      port: { type: 'string' },
      'api-port': { type: 'string' },
    },
  });
  const host = values.lan ? await lanAddress() : 'localhost';
  const appPort = await choosePort('port', values.port);
  const apiPort = await choosePort('api-port', values['api-port']);
  return {
    isLan: values.lan,
    host,
    appPort,
    apiPort,
    appUrl: `http://${host}:${appPort}`,
    apiUrl: `http://${host}:${apiPort}`,
  };
}
