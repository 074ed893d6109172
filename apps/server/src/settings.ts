import { z } from 'zod';
import { accountSettingsShape } from './accounts/settings';
import { appLinkSettingsShape } from './app-links/settings';
import { restaurantSettingsShape } from './restaurants/settings';
import { StartupError } from './startup-error';

const portSchema = z.coerce.number().int().min(0).max(65_535);
const httpUrlSchema = z.url({ protocol: /^https?$/ });

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(200).default(10),
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema.default(3000),
  /** The origin in QR codes and mailed links, without a trailing slash. */
  PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/$/, '')),
  /** Addresses or CIDR ranges, separated by commas, whose X-Forwarded-For header is trusted. */
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']).default('info'),
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  MENU_CACHE_MEGABYTES: z.coerce.number().int().min(1).default(64),
  OCR_PROCESS_COUNT: z.coerce.number().int().min(1).default(1),
  OCR_QUEUE_LENGTH: z.coerce.number().int().min(1).default(8),
  ...appLinkSettingsShape,
  ...accountSettingsShape,
  ...restaurantSettingsShape,
});

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** An empty variable counts as unset. Errors name variables and never their values, which may be secret. */
export function parseSettings(environment: Environment): Settings {
  const definedVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(definedVariables, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new StartupError(['Invalid environment variables (see docs/operators.md):', ...problems].join('\n'));
}
