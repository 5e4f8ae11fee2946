import { promisify } from 'node:util';
import { fieldRefusal, MAX_JSON_BYTES, PHOTO, Refusal } from '@wlc/domain';
import express, { type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';

// Whatever type is declared: `curl -d` says that JSON is a form.
const parseJson = promisify(express.json({ limit: MAX_JSON_BYTES, type: () => true }));

const parseMultipart = promisify(
  multer({ limits: { fileSize: PHOTO.maxBytes, files: 1, fields: 10, fieldSize: 1024 } }).single(
    'file',
  ),
);

export async function readJson(request: Request, response: Response): Promise<unknown> {
  await parseJson(request, response).catch((error: { type?: string }) => {
    throw error.type === 'entity.too.large'
      ? new Refusal('too_large', `A request can hold at most ${MAX_JSON_BYTES / 1024} KB.`)
      : new Refusal('malformed', 'The body is not valid JSON.');
  });
  return (request.body as unknown) ?? {};
}

export async function readUpload(request: Request, response: Response): Promise<Buffer> {
  await parseMultipart(request, response).catch((error: unknown) => {
    throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? new Refusal('too_large', `A photo can be at most ${PHOTO.maxBytes / 1024 / 1024} MB.`)
      : new Refusal('malformed', 'Send one photo as the multipart field "file".');
  });
  if (!request.file) {
    throw fieldRefusal('invalid', 'file', 'Send one photo as the multipart field "file".');
  }
  return request.file.buffer;
}
