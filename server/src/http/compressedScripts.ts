import { existsSync, readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';
import type { RequestHandler } from 'express';

const SCRIPTS = '/_expo/static/js/web/';
const QUICK_ENOUGH = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

/** An export's scripts run to megabytes, so each is compressed once rather than for every visitor. */
export function serveCompressedScripts(folder: string): RequestHandler {
  const names = existsSync(join(folder, SCRIPTS)) ? readdirSync(join(folder, SCRIPTS)) : [];
  const bodies = new Map<string, Promise<Buffer> | null>(
    names.filter((name) => name.endsWith('.js')).map((name) => [SCRIPTS + name, null]),
  );
  const compress = async (path: string): Promise<Buffer> =>
    promisify(brotliCompress)(await readFile(join(folder, path)), QUICK_ENOUGH);

  return async (request, response, next) => {
    if (!bodies.has(request.path) || !request.acceptsEncodings('br')) return next();
    const compressing = bodies.get(request.path) ?? compress(request.path);
    bodies.set(request.path, compressing);
    const body = await compressing;
    response
      .type('js')
      .vary('Accept-Encoding')
      .set({ 'Content-Encoding': 'br', 'Cache-Control': 'public, max-age=31536000, immutable' })
      .end(body);
  };
}
