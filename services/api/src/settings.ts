import { z } from 'zod';

const address = (protocol: RegExp, example: string) =>
  z.string(`must be set, like ${example}`).regex(protocol, `must look like ${example}`);

const port = z.coerce.number('must be a port number').int().min(0).max(65_535);

const serviceAt = (usual: string) =>
  z
    .url({ protocol: /^https?$/, error: `must look like ${usual}` })
    .transform((url) => url.replace(/\/$/, ''))
    .default(usual);

const splitAtCommas = (list: string) => list.split(/\s*,\s*/);

const PRIVATE_RANGES = ['loopback', 'linklocal', 'uniquelocal'];
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(PRIVATE_RANGES)]);

/** `true` trusts private addresses only. Trusting all would let any client name its own. */
function readProxies(text: string): string[] {
  const { data: anyPrivate } = z.stringbool().safeParse(text);
  if (anyPrivate === undefined) return splitAtCommas(text);
  return anyPrivate ? PRIVATE_RANGES : [];
}

const fields = z.object({
  DATABASE_URL: address(/^postgres(ql)?:\/\//, 'postgres://user:password@host/goodcheck'),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'must be the address that crews open, like https://radio.example.com',
    })
    .transform((url) => new URL(url).origin),
  APP_SECRET: z
    .string('must be set: try `openssl rand -hex 32`')
    .min(32, 'must have at least 32 characters'),
  SMTP_URL: address(/^smtps?:\/\//, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: address(/@/, 'Goodcheck <radio@example.com>'),
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(3000),
  /** Needed to run more than one server. */
  REDIS_URL: address(/^rediss?:\/\//, 'redis://:password@host:6379').optional(),
  /** The operator's coturn, with commas between its addresses, and its `static-auth-secret`. */
  TURN_URL: address(/^turns?:[^/,\s]+(\s*,\s*turns?:[^/,\s]+)*$/, 'turn:turn.example.com:3478')
    .transform(splitAtCommas)
    .optional(),
  TURN_SECRET: z.string().optional(),
  NWS_URL: serviceAt('https://api.weather.gov'),
  RADAR_URL: serviceAt('https://opengeo.ncep.noaa.gov/geoserver'),
  WEATHER_POLL_SECONDS: z.coerce.number('must be from 0.1 to 3600').min(0.1).max(3600).default(300),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  /** The addresses or ranges of proxies whose X-Forwarded-For is believed, with commas between. */
  TRUST_PROXY: z
    .string()
    .transform(readProxies)
    .refine(
      (list) => list.every((one) => proxy.safeParse(one).success),
      'must be true, false, or addresses and ranges like 10.0.0.2, 172.16.0.0/12',
    )
    .optional(),
  /** These three name the phone apps that may use this domain's passkeys and invite links. */
  APPLE_APP_ID: address(/^[A-Z0-9]{10}\.[\w.-]+$/, 'ABCDE12345.app.goodcheck.radio').optional(),
  ANDROID_PACKAGE: z.string().default('app.goodcheck.radio'),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .toUpperCase()
    .transform(splitAtCommas)
    .refine(
      (list) => list.every((one) => /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/.test(one)),
      'must be SHA-256 fingerprints like 14:6D:E9:…, with commas between',
    )
    .default([]),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const schema = fields.refine(({ TURN_URL, TURN_SECRET }) => !TURN_URL === !TURN_SECRET, {
  path: ['TURN_URL'],
  error: 'and TURN_SECRET must be set together',
});

export type Settings = z.infer<typeof schema>;

/** Throws one line for each setting that is missing or wrong. An empty value counts as missing. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).flatMap(([key, value]) =>
    value?.trim() ? [[key, value.trim()]] : [],
  );
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new Error(error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('\n'));
}
