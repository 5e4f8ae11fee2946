import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { fieldRefusal, MAX_JSON_BYTES, PHOTO, Refusal } from '@wlc/domain';
import express, { type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';

const MULTIPART_OVERHEAD_BYTES = 64 * 1024;
const LARGEST_BODY_BYTES = PHOTO.maxBytes + MULTIPART_OVERHEAD_BYTES;
const JSON_TOO_LARGE = `A request can hold at most ${MAX_JSON_BYTES / 1024} KB.`;
const PHOTO_TOO_LARGE = `A photo can be at most ${PHOTO.maxBytes / 1024 / 1024} MB.`;
const ONE_PHOTO = 'Send one photo as the multipart field "file".';

// A body is JSON whatever its declared type: `curl -d` says that JSON is a form.
const parseJson = promisify(express.json({ limit: MAX_JSON_BYTES, type: () => true }));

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

export async function readJson(request: Request, response: Response): Promise<unknown> {
  refuseIfDeclaredOver(request, MAX_JSON_BYTES, JSON_TOO_LARGE);
  await parseJson(request, response).catch((error: { type?: string }) => {
    throw error.type === 'entity.too.large'
      ? new Refusal('too_large', JSON_TOO_LARGE)
      : new Refusal('malformed', 'The body is not valid JSON.');
  });
  return (request.body as unknown) ?? {};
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
    refuseIfDeclaredOver(request, LARGEST_BODY_BYTES, PHOTO_TOO_LARGE);
    await parseMultipart(request, response).catch((error: NodeJS.ErrnoException) => {
      if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
        throw new Refusal('too_large', PHOTO_TOO_LARGE);
      }
      // A failure of our disk is not the sender's fault.
      throw error.syscall === 'open' || error.syscall === 'write'
        ? error
        : new Refusal('malformed', ONE_PHOTO);
    });
    const file = request.file?.path;
    if (file === undefined) {
      throw fieldRefusal('invalid', 'file', ONE_PHOTO);
    }
    return use(file).finally(() => rm(file, { force: true }));
  };
}
