import winston from 'winston';

export type Log = winston.Logger;

export function createLog(level: string): Log {
  return winston.createLogger({
    level,
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Console()],
  });
}

/** The system's or the driver's code for an error, which Sequelize keeps on its `parent`. */
export function codeOf(error: unknown): unknown {
  const { code, parent } = (error ?? {}) as { code?: unknown; parent?: { code?: unknown } };
  return code ?? parent?.code;
}

/** An error's kind and stack frames. Its message is left out: a driver's can quote user text. */
export function describeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) {
    return { error: typeof error };
  }
  const frames = error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm);
  return { error: error.name, code: codeOf(error), frames };
}
