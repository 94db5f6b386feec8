import { z } from "zod";

const MIN_JWT_SECRET_LENGTH = 32;

const httpUrlSchema = z.url({ protocol: /^https?$/ });

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string("is required").regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL"),
});

export const integrationSettingsSchema = z
  .object({
    SUPPLIER_IDENTITY: z.string().default("supplier"),
    STOREFRONT_URL: httpUrlSchema.optional(),
    STOREFRONT_SHARED_SECRET: z.string().optional(),
    ERP_URL: httpUrlSchema.optional(),
    ERP_SHARED_SECRET: z.string().optional(),
  })
  .refine((settings) => !settings.STOREFRONT_URL || settings.STOREFRONT_SHARED_SECRET, {
    path: ["STOREFRONT_SHARED_SECRET"],
    error: "is required with STOREFRONT_URL",
  })
  .refine((settings) => !settings.ERP_URL || settings.ERP_SHARED_SECRET, {
    path: ["ERP_SHARED_SECRET"],
    error: "is required with ERP_URL",
  });

/** Express's "trust proxy" value: a hop count, or a list of proxy addresses and subnets. */
const trustProxySchema = z
  .string()
  // "true" would let a client choose its own rate limit key through X-Forwarded-For.
  .refine(
    (value) => value !== "true" && value !== "false",
    "must be the number of proxies (such as 1) or their comma-separated addresses",
  )
  .transform((value) => (/^\d+$/.test(value) ? Number(value) : value));

export const serverSettingsSchema = integrationSettingsSchema.safeExtend({
  ...databaseSettingsSchema.shape,
  JWT_SECRET: z
    .string("is required")
    .min(MIN_JWT_SECRET_LENGTH, `must have at least ${MIN_JWT_SECRET_LENGTH} characters`),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z.enum(["fatal", "error", "warn", "info", "debug", "trace", "silent"]).default("info"),
  TRUST_PROXY: trustProxySchema.default(0),
});

export type ServerSettings = z.output<typeof serverSettingsSchema>;

/** Treats an empty variable as unset. The error names each invalid variable, never its value. */
export function readSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv = process.env,
): Settings {
  const variables = Object.entries(environment).filter(([, value]) => value !== "");
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;

  const messages = result.error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`);
  throw new Error(`Invalid settings. ${messages.join("; ")}`);
}
