// The server's settings, read from the environment and checked before anything starts.
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { z } from 'zod';

/** What `buildServer` needs to know. */
export interface ServerSettings {
  /** Where the web app lives, with no slash at the end. Links in mails and invites lead there. */
  appUrl: string;
  /** This server's public address, where Apple and Google answer. With none, it is `appUrl`. */
  apiUrl?: string;
  /** Other origins of the web app. They may call the API and be sent a provider's answer. */
  extraOrigins?: string[];
  /** The absolute path of a folder made by `expo export`, to serve beside the API. */
  webRoot?: string;
  /** The proxies whose `X-Forwarded-For` is believed. */
  trustedProxies?: string[];
  /** From one person, or one address that has not signed in, to one process. */
  requestsPerMinute?: number;
  /** With these, iOS and Android are told that the app may open our links. */
  appleTeamId?: string;
  androidFingerprints?: string[];
  /** The most records, pets aside, in one page of a pull. */
  syncPageSize?: number;
}

const mustBe = (expected: string) => ({
  error: ({ input }: { input?: unknown }) =>
    input === undefined ? `is missing. Set it to ${expected}` : `must be ${expected}`,
});

const proxy = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const listOf = (item: z.ZodType, expected: string) =>
  z
    .string()
    .transform((list) => list.split(',').map((part) => part.trim()))
    .refine((parts) => parts.every((part) => item.safeParse(part).success), mustBe(expected));

const fingerprint = z.string().regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/i);

const webAddress = (expected: string) =>
  z.url({ protocol: /^https?$/, ...mustBe(expected) }).transform((url) => url.replace(/\/+$/, ''));

/** Where a build has it, beside the server's own folder. */
const BUILT_WEB_APP = join(__dirname, '../web');

const holdsWebApp = (folder: string) => existsSync(join(folder, 'index.html'));

const variables = z.object({
  DATABASE_URL: z
    .string(mustBe("PostgreSQL's address, such as postgres://user:password@localhost/tuckwell"))
    .regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    ...mustBe("the mail server's address, such as smtps://user:password@mail.example.com"),
  }),
  MAIL_FROM: z
    .string(mustBe('the sender of sign-in mails, such as Tuckwell <hello@example.com>'))
    .includes('@'),
  APP_URL: webAddress("the web app's address, such as https://tuckwell.example.com"),
  API_URL: webAddress("this server's address, such as https://api.example.com").optional(),
  APPLE_CLIENT_ID: z
    .string(mustBe('a Services ID, such as com.example.tuckwell.web'))
    .regex(/^[\w-]+(\.[\w-]+)+$/)
    .optional(),
  GOOGLE_CLIENT_ID: z
    .string(mustBe("a web client's ID, which ends in .apps.googleusercontent.com"))
    .endsWith('.apps.googleusercontent.com')
    .optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(mustBe('a port number')).int().min(0).max(65_535).default(4000),
  WEB_ROOT: z
    .string()
    .transform((folder) => resolve(folder))
    .refine(holdsWebApp, mustBe('a folder made by `npm run export:web`, with an index.html'))
    .optional(),
  TRUSTED_PROXIES: listOf(
    proxy,
    'addresses or ranges with commas between, such as loopback,10.0.0.0/8',
  ).optional(),
  REQUESTS_PER_MINUTE: z.coerce.number(mustBe('a whole number above 0')).int().min(1).optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error'], mustBe('info, warn or error')).default('info'),
  APPLE_TEAM_ID: z
    .string(mustBe("the ten letters and digits of your Apple team's ID"))
    .regex(/^[A-Z\d]{10}$/)
    .optional(),
  ANDROID_CERT_SHA256: listOf(
    fingerprint,
    'SHA-256 fingerprints such as 14:6D:E9:…, with commas between',
  ).optional(),
});

const httpsDomain = z.url({ protocol: /^https$/, hostname: z.regexes.domain });

const environment = variables.refine(
  ({ APPLE_CLIENT_ID, API_URL, APP_URL }) =>
    !APPLE_CLIENT_ID || httpsDomain.safeParse(API_URL ?? APP_URL).success,
  { path: ['API_URL'], error: 'must be an https address with a domain name, for Apple to answer' },
);

export const SETTING_NAMES = Object.keys(variables.shape);

type Environment = Record<string, string | undefined>;

/** Throws one error that names every setting at fault. An empty value counts as none. */
function read<Data>(schema: z.ZodType<Data>, env: Environment): Data {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = schema.safeParse(given);
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('\n'),
    );
  }
  return data;
}

export const readDatabaseUrl = (env: Environment) =>
  read(variables.pick({ DATABASE_URL: true }), env).DATABASE_URL;

export function readSettings(env: Environment) {
  const data = read(environment, env);
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    appUrl: data.APP_URL,
    apiUrl: data.API_URL,
    appleClientId: data.APPLE_CLIENT_ID,
    googleClientId: data.GOOGLE_CLIENT_ID,
    host: data.HOST,
    port: data.PORT,
    webRoot: data.WEB_ROOT ?? [BUILT_WEB_APP].find(holdsWebApp),
    trustedProxies: data.TRUSTED_PROXIES,
    requestsPerMinute: data.REQUESTS_PER_MINUTE,
    logLevel: data.LOG_LEVEL,
    appleTeamId: data.APPLE_TEAM_ID,
    androidFingerprints: data.ANDROID_CERT_SHA256?.map((print) => print.toUpperCase()),
  };
}
