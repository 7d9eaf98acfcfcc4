import path from 'node:path';
import proxyAddress from '@fastify/proxy-addr';
import { z } from 'zod';

function isAddressList(addresses: string[]): boolean {
  try {
    proxyAddress.compile(addresses);
    return true;
  } catch {
    return false;
  }
}

const environmentSchema = z.object({
  DATABASE_URL: z
    .string({ error: 'must be set' })
    .regex(/^postgres(ql)?:\/\//, 'must have the form postgres://user:password@host:5432/database'),
  DATA_DIRECTORY: z.string().min(1).default('data'),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8420),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must have the form https://host/path' })
    .regex(/^[^?#]*$/, 'must have no query or fragment')
    .optional(),
  TRUST_PROXY: z
    .string()
    .default('loopback')
    .transform((list) => list.split(',').map((address) => address.trim()))
    .refine(isAddressList, 'must list IP addresses, CIDR ranges, loopback or uniquelocal'),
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
  /** The proxies whose X-Forwarded-For header gives the client address. */
  trustedProxies: string[];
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
    trustedProxies: data.TRUST_PROXY,
    speechModelDirectory: data.SPEECH_MODEL_DIRECTORY && path.resolve(data.SPEECH_MODEL_DIRECTORY),
    logLevel: data.LOG_LEVEL,
  };
}
