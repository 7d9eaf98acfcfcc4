import path from 'node:path';
import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z
    .string({ error: 'must be set' })
    .regex(/^postgres(ql)?:\/\//, 'must have the form postgres://user:password@host:5432/database'),
  DATA_DIRECTORY: z.string().min(1).default('data'),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8420),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  SPEECH_MODEL_DIRECTORY: z.string().min(1).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export interface Config {
  databaseUrl: string;
  dataDirectory: string;
  host: string;
  port: number;
  /** The address that clients use, without a trailing slash. */
  publicUrl: string;
  /** Undefined selects the default English model. */
  speechModelDirectory: string | undefined;
  logLevel: string;
}

export function parseConfig(environment: Record<string, string | undefined>): Config {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const issues = error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid settings. ${issues.join('; ')}`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    dataDirectory: path.resolve(data.DATA_DIRECTORY),
    host: data.HOST,
    port: data.PORT,
    publicUrl: (data.PUBLIC_URL ?? `http://127.0.0.1:${data.PORT}`).replace(/\/+$/, ''),
    speechModelDirectory: data.SPEECH_MODEL_DIRECTORY && path.resolve(data.SPEECH_MODEL_DIRECTORY),
    logLevel: data.LOG_LEVEL,
  };
}
