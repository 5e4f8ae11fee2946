import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { RequestHandler } from 'express';
import { LRUCache } from 'lru-cache';

const SCRIPT_PATH = /^\/[\w.-]+\.js$/;
const CACHE_BYTES = 16 * 1024 * 1024;

/** Serves the large files from memory, compressed once. A script's name changes with its content. */
export function scriptsIn(folder: string): RequestHandler {
  const scripts = new LRUCache<string, { plain: Buffer; zipped: Buffer }>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ plain, zipped }) => plain.length + zipped.length,
    async fetchMethod(name) {
      const plain = await readFile(path.join(folder, name));
      return { plain, zipped: await promisify(gzip)(plain) };
    },
  });

  return async (request, response, next) => {
    const script =
      request.method === 'GET' &&
      SCRIPT_PATH.test(request.path) &&
      (await scripts.fetch(request.path).catch(() => undefined));
    if (!script) {
      return next();
    }
    const takesGzip = request.acceptsEncodings('gzip') !== false;
    response
      .type('js')
      .vary('Accept-Encoding')
      .set('Cache-Control', 'public, max-age=31536000, immutable')
      .set(takesGzip ? { 'Content-Encoding': 'gzip' } : {})
      .send(takesGzip ? script.zipped : script.plain);
  };
}
