import { z } from 'zod';

const baseUrlSchema = z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, ''));

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PUBLIC_URL: baseUrlSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  SUPPORT_EMAIL: z.email().optional(),
  TOKEN_SECRET: z.string().min(16),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SOCKET_REFRESH_INTERVAL_MS: z.coerce.number().int().min(1).default(30_000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  MEDIA_DIRECTORY: z.string().default('data/media'),
  TILE_CACHE_DIRECTORY: z.string().default('data/tiles'),
  TILE_CACHE_MEGABYTES: z.coerce.number().int().min(1).default(512),
  TILE_WORKER_COUNT: z.coerce.number().int().min(1).default(1),
  STREET_ARCHIVE_PATH: z.string().optional(),
  SATELLITE_ARCHIVE_PATH: z.string().optional(),
  STORE_APP_ID: z.string().default('app.vestige'),
  APP_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  PLAY_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform(list => list.toUpperCase().split(/\s*,\s*/))
    .pipe(z.array(z.string().regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must be a SHA-256 fingerprint')))
    .optional(),
  STORE_TIMEOUT_MS: z.coerce.number().int().min(1).default(5_000),
  APPLE_ISSUER_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY_PATH: z.string().optional(),
  APPLE_ROOT_CERTIFICATE_PATH: z.string().optional(),
  APPLE_ENVIRONMENT: z.enum(['production', 'sandbox', 'both']).default('production'),
  APPLE_API_URL: z.url().default('https://api.storekit.apple.com'),
  APPLE_SANDBOX_API_URL: z.url().default('https://api.storekit-sandbox.apple.com'),
  GOOGLE_SERVICE_ACCOUNT_PATH: z.string().optional(),
  GOOGLE_NOTIFICATION_TOKEN: z.string().min(16).optional(),
  GOOGLE_API_URL: z.url().default('https://androidpublisher.googleapis.com'),
  TRANSLATION_URL: baseUrlSchema.optional(),
  TRANSLATION_API_KEY: z.string().optional(),
  TRANSLATION_TIMEOUT_MS: z.coerce.number().int().min(1).default(10_000),
  S3_BUCKET_URL: z.url({ protocol: /^https?$/ }).optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_TIMEOUT_MS: z.coerce.number().int().min(1).default(10_000),
  APNS_URL: z.url({ protocol: /^https?$/ }).default('https://api.push.apple.com'),
  APNS_TOPIC: z.string().default('app.vestige'),
  APNS_TEAM_ID: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_PRIVATE_KEY: z.string().optional(),
});

export type Config = z.infer<typeof environmentSchema>;
export type Environment = Record<string, string | undefined>;

function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.infer<Schema> {
  // Deployment tools often write an unset variable as an empty string.
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!result.success) {
    const problems = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid environment. ${problems.join('; ')}`);
  }
  return result.data;
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(environmentSchema, environment);
}

/** Operator commands need the database and no other setting. */
export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
