import path from 'node:path';
import semver from 'semver';
import { z } from 'zod';
import { version as SERVER_VERSION } from '../../package.json';

/** Raise this in a release whose API an earlier app can no longer use. */
const OLDEST_COMPATIBLE_APP = '0.1.0';

const PORT_ERROR = 'must be a number from 0 to 65535';

const environment = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce
      .number(PORT_ERROR)
      .int(PORT_ERROR)
      .min(0, PORT_ERROR)
      .max(65535, PORT_ERROR)
      .default(8443),
    DATA_DIR: z.string().default('./data'),
    TLS_CERT: z.string().optional(),
    TLS_KEY: z.string().optional(),
    BEHIND_PROXY: z.stringbool('must be true or false').default(false),
    DATABASE_URL: z
      .url({ protocol: /^mysql$/, error: 'must look like mysql://user:password@host:3306/name' })
      .optional(),
    REDIS_URL: z
      .url({ protocol: /^rediss?$/, error: 'must look like redis://host:6379' })
      .optional(),
    SUPPORT_CONTACT: z.string().optional(),
    OLDEST_APP_VERSION: z
      .string()
      .refine(text => semver.valid(text) === text, {
        error: 'must be a version such as 1.2.3',
        abort: true,
      })
      .refine(
        oldest => semver.lte(oldest, SERVER_VERSION),
        `must be at most ${SERVER_VERSION}, or this server would refuse its own web app`,
      )
      .default(OLDEST_COMPATIBLE_APP),
    LOG_LEVEL: z
      .enum(['error', 'warn', 'info', 'http'], 'must be error, warn, info or http')
      .default('info'),
  })
  .refine(({ TLS_CERT, TLS_KEY }) => (TLS_CERT === undefined) === (TLS_KEY === undefined), {
    path: ['TLS_CERT'],
    error: 'and TLS_KEY go together: set both, or neither for a localhost certificate',
  });

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  /** Null for the generated localhost certificate. */
  tlsFiles: { cert: string; key: string } | null;
  behindProxy: boolean;
  /** Null for SQLite in the data folder. */
  databaseUrl: string | null;
  redisUrl: string | null;
  supportContact: string | null;
  oldestAppVersion: string;
  logLevel: string;
}

/** A fault that the operator can fix. Its message says how, and is shown without a stack. */
export class OperatorError extends Error {}

/** For `catch`: turns a failure into one that says what could not be done, why, and the fix. */
export function asOperatorError(what: string, fix: string): (error: Error) => never {
  return error => {
    throw error instanceof OperatorError
      ? error
      : new OperatorError(`${what}: ${error.message}. ${fix}`);
  };
}

export function readSettings(variables: NodeJS.ProcessEnv): Settings {
  // Compose and shells pass an unset variable on as an empty one.
  const given = Object.entries(variables).filter(([, value]) => value !== '');
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    throw new OperatorError(
      error.issues.map(issue => `${issue.path.join('.')} ${issue.message}.`).join('\n'),
    );
  }
  return {
    host: data.HOST,
    port: data.PORT,
    dataDir: path.resolve(data.DATA_DIR),
    tlsFiles: data.TLS_CERT && data.TLS_KEY ? { cert: data.TLS_CERT, key: data.TLS_KEY } : null,
    behindProxy: data.BEHIND_PROXY,
    databaseUrl: data.DATABASE_URL ?? null,
    redisUrl: data.REDIS_URL ?? null,
    supportContact: data.SUPPORT_CONTACT ?? null,
    oldestAppVersion: data.OLDEST_APP_VERSION,
    logLevel: data.LOG_LEVEL,
  };
}
