import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { fieldRefusal, MAX_JSON_BYTES, PHOTO, Refusal } from '@wlc/domain';
import express, { type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';
import { clientLeft, type Sender } from '../rateLimits/fairQueue.ts';
import type { Queues } from '../rateLimits/queues.ts';
import { parseJson } from '../requests/json.ts';

const MULTIPART_OVERHEAD_BYTES = 64 * 1024;
const LARGEST_BODY_BYTES = PHOTO.maxBytes + MULTIPART_OVERHEAD_BYTES;
const SMALL_JSON_BYTES = 16 * 1024;
// Checking so little costs less than waiting for a turn does.
const CHECKED_AT_ONCE_BYTES = 1024;
const LONGEST_SILENCE_MS = 60_000;
const CHARSET = /;\s*charset="?([^";\s]+)/i;
const JSON_TOO_LARGE = `A request can hold at most ${MAX_JSON_BYTES / 1024} KB.`;
const PHOTO_TOO_LARGE = `A photo can be at most ${PHOTO.maxBytes / 1024 / 1024} MB.`;
const ONE_PHOTO = 'Send one photo as the multipart field "file".';

// A body is JSON whatever its declared type: `curl -d` says that JSON is a form.
const receiveBytes = promisify(express.raw({ limit: MAX_JSON_BYTES, type: () => true }));

/** Refuses by Content-Length, because the parsers read an oversized body to its end first. */
function refuseIfDeclaredOver(request: Request, bytes: number, message: string): void {
  if (Number(request.headers['content-length']) > bytes) {
    throw new Refusal('too_large', message);
  }
}

/** Lets a body arrive, up to the largest that any route takes, and keeps none of it. */
export async function discardBody(request: Request): Promise<void> {
  let bytes = 0;
  for await (const chunk of request.iterator({ destroyOnReturn: false })) {
    bytes += (chunk as Buffer).length;
    if (bytes > LARGEST_BODY_BYTES) {
      return;
    }
  }
}

/** The most that a body can turn out to hold. */
function declaredBytes({ headers }: Request): number {
  return headers['transfer-encoding'] || headers['content-encoding']
    ? Infinity
    : Number(headers['content-length'] ?? 0);
}

/** Closes the connection if nothing arrives for a while, which ends `receiving` too. */
function unlessSilent<Body>({ socket }: Request, receiving: Promise<Body>): Promise<Body> {
  socket.setTimeout(LONGEST_SILENCE_MS);
  return receiving.finally(() => socket.setTimeout(0));
}

/** Express would wait for ever for the rest of a compressed body whose sender has left. */
async function unlessLeft<Body>({ left }: Sender, receiving: Promise<Body>): Promise<Body> {
  let giveUp = (): void => undefined;
  const leaving = new Promise<never>((_, reject) => (giveUp = () => reject(clientLeft())));
  left?.addEventListener('abort', giveUp);
  return Promise.race([receiving, leaving]).finally(() =>
    left?.removeEventListener('abort', giveUp),
  );
}

async function readBytes(request: Request, response: Response): Promise<Buffer | undefined> {
  await receiveBytes(request, response).catch((error: { type?: string }) => {
    throw error.type === 'entity.too.large'
      ? new Refusal('too_large', JSON_TOO_LARGE)
      : new Refusal('malformed', 'The body is not valid JSON.');
  });
  const bytes = request.body as Buffer | undefined;
  // The request may yet wait in a queue, and should hold no more than it needs.
  request.body = undefined;
  return bytes;
}

/** UTF-8, unless the request names another charset. */
function textOf({ headers }: Request, bytes: Buffer | undefined): string {
  const charset = CHARSET.exec(headers['content-type'] ?? '')?.[1];
  try {
    return new TextDecoder(charset).decode(bytes) || '{}';
  } catch {
    throw new Refusal('malformed', 'Send the body as UTF-8.');
  }
}

/**
 * Resolves to what `check` makes of the body. Large bodies are read a few at a time, and even their
 * decoding waits for a turn: it takes milliseconds for text that is not ASCII.
 */
export async function readJson<Checked>(
  { largeBodies, turns }: Queues,
  { request, response, sender }: { request: Request; response: Response; sender: Sender },
  check: (sent: object) => Checked,
): Promise<Checked> {
  refuseIfDeclaredOver(request, MAX_JSON_BYTES, JSON_TOO_LARGE);
  const checked = (bytes: Buffer | undefined): Checked => check(parseJson(textOf(request, bytes)));
  if (declaredBytes(request) <= SMALL_JSON_BYTES) {
    const bytes = await readBytes(request, response);
    return (bytes?.length ?? 0) <= CHECKED_AT_ONCE_BYTES
      ? checked(bytes)
      : turns.run(sender, () => checked(bytes));
  }
  return largeBodies.run(sender, async () => {
    const bytes = await unlessSilent(request, unlessLeft(sender, readBytes(request, response)));
    return turns.run(sender, () => checked(bytes));
  });
}

/** What an upload may put on the disk. One that says it is too large is refused. */
export function uploadBytes(request: Request): number {
  refuseIfDeclaredOver(request, LARGEST_BODY_BYTES, PHOTO_TOO_LARGE);
  return Math.min(declaredBytes(request), PHOTO.maxBytes);
}

type WithUpload = <Result>(
  request: Request,
  response: Response,
  use: (file: string) => Promise<Result>,
) => Promise<Result>;

/** Uploads wait in `folder`, not in memory, and are deleted once used. */
export function uploadsInto(folder: string): WithUpload {
  const limits = { fileSize: PHOTO.maxBytes, files: 1, fields: 10, fieldSize: 1024 };
  const parseMultipart = promisify(multer({ dest: folder, limits }).single('file'));
  return async (request, response, use) => {
    // multer would wait for ever for a request that has been cut off already.
    if (request.destroyed) {
      throw new Refusal('malformed', ONE_PHOTO);
    }
    await unlessSilent(request, parseMultipart(request, response)).catch(
      (error: NodeJS.ErrnoException) => {
        if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
          throw new Refusal('too_large', PHOTO_TOO_LARGE);
        }
        // A failure of our disk is not the sender's fault.
        throw error.syscall === 'open' || error.syscall === 'write'
          ? error
          : new Refusal('malformed', ONE_PHOTO);
      },
    );
    const file = request.file?.path;
    if (file === undefined) {
      throw fieldRefusal('invalid', 'file', ONE_PHOTO);
    }
    return use(file).finally(() => rm(file, { force: true }));
  };
}
