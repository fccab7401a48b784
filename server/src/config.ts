import { z } from 'zod';
import { allowLoopbackKeyRetrieval } from './db/databaseUrl.js';

const MIN_JWT_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 8;

function hasDistinctCharacters(secret: string): boolean {
  return new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS;
}

function createUrlSchema(...protocols: string[]) {
  return z.string('is required').pipe(
    z.url({
      protocol: new RegExp(`^(${protocols.join('|')})$`),
      error: `must be a URL with protocol ${protocols.join(' or ')}`,
      abort: true,
    }),
  );
}

const HttpUrlSchema = createUrlSchema('https', 'http').refine(
  (url) => !new URL(url).username,
  'must not contain a user name or password',
);

const DatabaseConfigSchema = z.object({
  DATABASE_URL: createUrlSchema('mysql')
    .refine(
      (url) => new URL(url).pathname.length > 1,
      'must name a database, as in mysql://user:password@host:3306/varde',
    )
    .transform(allowLoopbackKeyRetrieval),
});

const ConfigSchema = DatabaseConfigSchema.extend({
  JWT_SECRET: z
    .string('is required')
    .refine(
      (secret) => secret.length >= MIN_JWT_SECRET_LENGTH && hasDistinctCharacters(secret),
      `must be at least ${MIN_JWT_SECRET_LENGTH} random characters (openssl rand -base64 32)`,
    ),
  SMTP_URL: createUrlSchema('smtps', 'smtp'),
  MAIL_FROM: z.string('is required').regex(/\S@\S/, 'must contain an email address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be an integer between 0 and 65535')
    .int()
    .min(0)
    .max(65_535)
    .default(4000),
  TRUST_PROXY: z
    .string()
    .refine(
      (value) => !/^(true|false)$/i.test(value),
      'must be a proxy count or a comma-separated list of proxy addresses',
    )
    .transform((value) => (/^\d+$/.test(value) ? Number(value) : value))
    .default(0),
  REDIS_URL: createUrlSchema('rediss', 'redis').optional(),
  PRICE_SOURCE_URL: HttpUrlSchema.refine(
    (url) => url.includes('{area}') && url.includes('{date}'),
    'must contain {area} and {date}',
  ).optional(),
  PUSH_WEBHOOK_URL: HttpUrlSchema.optional(),
  SMS_WEBHOOK_URL: HttpUrlSchema.optional(),
  ALARM_CENTRE_WEBHOOK_URL: HttpUrlSchema.optional(),
  WEBHOOK_SECRET: z
    .string()
    .overwrite((secret) => secret.replace(/^whsec_/, ''))
    .refine(
      (secret) => z.base64().min(32).safeParse(secret).success && hasDistinctCharacters(secret),
      'must be at least 24 random bytes in base64 (openssl rand -base64 32)',
    )
    .optional(),
}).refine(
  (config) =>
    config.WEBHOOK_SECRET ??
    !(config.PUSH_WEBHOOK_URL ?? config.SMS_WEBHOOK_URL ?? config.ALARM_CENTRE_WEBHOOK_URL),
  { path: ['WEBHOOK_SECRET'], error: 'is required when a webhook URL is set', when: () => true },
);

export type Config = z.infer<typeof ConfigSchema>;

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const nonEmptyEntries = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()] as const)
    .filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')} ${issue.message}`);
  throw new Error(['Invalid configuration:', ...lines].join('\n'));
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(ConfigSchema, environment);
}

export function loadDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(DatabaseConfigSchema, environment).DATABASE_URL;
}
