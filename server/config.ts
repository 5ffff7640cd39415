import { homedir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';

/** A mistake by whoever runs the server, printed without a stack. */
export class UsageError extends Error {}

const list = (preset = '') =>
  z
    .string()
    .default(preset)
    .transform(text => text.split(/[\s,]+/).filter(Boolean));

const configSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number').int().min(0).max(65535).default(8420),
  DATA_DIR: z.string().default(() => join(homedir(), '.resume-job-tracker-server')),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  TRUST_PROXY: list('loopback'),
  ALLOWED_ORIGINS: list(),
  QUOTA_MB: z.coerce.number('must be a number').positive().default(500),
});
export type Config = z.infer<typeof configSchema>;

export function readConfig(environment: Record<string, string | undefined>): Config {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = configSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new UsageError(
    error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'),
  );
}
