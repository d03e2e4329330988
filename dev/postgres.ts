// Finds the developer's PostgreSQL, and makes and drops databases on it.
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const DEV_DATABASE = 'tuckwell_dev';
/** Debian's socket folder, which needs no password; Homebrew's; then TCP. */
const LOCAL_HOSTS = ['/var/run/postgresql', '/tmp', 'localhost'];

/** An empty variable counts as none. */
const variable = (name: string) => process.env[name] || undefined;

function withDatabase(address: string, name: string) {
  const url = new URL(address);
  url.pathname = `/${name}`;
  return url.href;
}

/** `pg` would take the user from $USER, which can be empty. It reads PGPASSWORD itself. */
function withUser(address: string) {
  const url = new URL(address);
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', variable('PGUSER') ?? userInfo().username);
  }
  return url.href;
}

function addressesToTry(): string[] {
  const given = variable('DATABASE_URL');
  // The database that it names may not be there yet.
  if (given) return URL.canParse(given) ? [given, withDatabase(given, 'postgres')] : [];

  const givenHost = variable('PGHOST');
  const port = variable('PGPORT') ?? '5432';
  const database = variable('PGDATABASE') ?? 'postgres';
  return (givenHost ? [givenHost] : LOCAL_HOSTS).map(
    (host) => `postgres:///${database}?${new URLSearchParams({ host, port }).toString()}`,
  );
}

async function connectedTo(address: string, work?: (client: Client) => Promise<unknown>) {
  const client = new Client({ connectionString: address, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    await work?.(client);
  } finally {
    await client.end();
  }
}

/** The address of a database that answers: at DATABASE_URL, or else on the local server. */
async function findPostgres(): Promise<string> {
  const reasons = new Set<string>();
  for (const address of addressesToTry().map(withUser)) {
    try {
      await connectedTo(address);
      return address;
    } catch (error) {
      const { message, code = '' } = error as NodeJS.ErrnoException;
      reasons.add(message || code);
    }
  }
  throw new Error(
    'Could not connect to PostgreSQL. Start it and give yourself a role (on Debian: ' +
      '`sudo -u postgres createuser --createdb "$USER"`), or set DATABASE_URL, such as ' +
      'postgres://user:password@localhost:5432/tuckwell, to a user who may create databases.\n' +
      `(${[...reasons].join('; ') || 'DATABASE_URL is not a URL'})`,
  );
}

/** Creates the database if it is missing, and returns its address. */
export async function ensureDatabase(name: string): Promise<string> {
  const server = await findPostgres();
  await connectedTo(server, async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return;
    await client.query(
      `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  });
  return withDatabase(server, name);
}

/** The database that DATABASE_URL names, or else one of Tuckwell's own on the local server. */
export function ensureDevDatabase(): Promise<string> {
  const given = variable('DATABASE_URL') ?? '';
  const name = URL.canParse(given) && decodeURIComponent(new URL(given).pathname.slice(1));
  return ensureDatabase(name || DEV_DATABASE);
}

export async function dropDatabase(name: string): Promise<void> {
  await connectedTo(await findPostgres(), (client) =>
    client.query(`drop database if exists ${escapeIdentifier(name)} with (force)`),
  );
}
