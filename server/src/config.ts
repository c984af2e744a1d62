import ipaddr from 'ipaddr.js';
import { z } from 'zod';

const MIN_KEY_LENGTH = 32;
const APNS_VARIABLES = ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'] as const;

function createIntegerSchema(minimum: number, maximum: number): z.ZodType<number, string> {
  const message = `must be an integer from ${minimum} to ${maximum}`;
  return z
    .string()
    .regex(/^\d+$/, message)
    .transform(Number)
    .refine((value) => value >= minimum && value <= maximum, message);
}

const keySchema = z.string().min(MIN_KEY_LENGTH, `must have ${MIN_KEY_LENGTH} characters or more`);

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an HTTP URL' });

const networksSchema = z
  .string()
  .transform((list) => list.split(/[\s,]+/).filter(Boolean))
  .refine(
    (ranges) => ranges.every((range) => ipaddr.isValidCIDR(range)),
    'must be comma-separated CIDR ranges such as 192.0.2.0/24',
  )
  .transform((ranges) => ranges.map((range) => ipaddr.parseCIDR(range)));

const configSchema = z
  .object({
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL')
      .refine(
        URL.canParse,
        'must be a valid URL; percent-encode special characters in the password',
      ),
    DATABASE_POOL_SIZE: createIntegerSchema(4, 500).default(20),
    ACCREDITATION_HASH_KEY: keySchema,
    OPERATIONS_API_KEY: keySchema.regex(/^[!-~]*$/, 'must be ASCII without white space'),
    TRUST_PROXY: createIntegerSchema(0, 10),
    HOST: z.string().default('0.0.0.0'),
    PORT: createIntegerSchema(0, 65_535).default(3000),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    SESSION_TTL_DAYS: createIntegerSchema(1, 365).default(30),
    SIGN_IN_FAILURE_LIMIT: createIntegerSchema(1, 1_000_000).default(1000),
    VENUE_NETWORKS: networksSchema.default([]),
    GTFS_REALTIME_URL: httpUrlSchema.optional(),
    APNS_KEY_FILE: z.string().optional(),
    APNS_KEY_ID: z.string().optional(),
    APNS_TEAM_ID: z.string().optional(),
    APNS_BUNDLE_ID: z.string().optional(),
    APNS_HOST: z.string().default('api.push.apple.com'),
    APNS_PORT: createIntegerSchema(1, 65_535).default(443),
    FCM_SERVICE_ACCOUNT_FILE: z.string().optional(),
    FCM_URL: httpUrlSchema.default('https://fcm.googleapis.com'),
  })
  .superRefine((config, context) => {
    const definedVariable = APNS_VARIABLES.find((name) => config[name]);
    if (!definedVariable) return;
    for (const name of APNS_VARIABLES.filter((name) => !config[name])) {
      context.addIssue({
        code: 'custom',
        path: [name],
        message: `is required with ${definedVariable}`,
      });
    }
  });

export type Config = z.infer<typeof configSchema>;

/** Its message names the variables at fault and never holds their values. */
export class ConfigError extends Error {}

function parseEnvironment<T>(schema: z.ZodType<T>, environment: NodeJS.ProcessEnv): T {
  const definedEntries = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(definedEntries), {
    error: ({ input }) => (input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`);
  throw new ConfigError(['Invalid configuration:', ...lines].join('\n'));
}

/** An empty variable counts as unset. */
export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}

/** Validates only the named variables, for commands that do not serve HTTP. */
export function loadPartialConfig<TName extends keyof Config>(
  environment: NodeJS.ProcessEnv,
  names: readonly TName[],
): Pick<Config, TName> {
  const shape = Object.fromEntries(names.map((name) => [name, configSchema.shape[name]]));
  return parseEnvironment<unknown>(z.object(shape), environment) as Pick<Config, TName>;
}
