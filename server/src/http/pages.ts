import { extname, join } from 'node:path';
import express, { Router } from 'express';
import helmet from 'helmet';
import { serveCompressedScripts } from './compressedScripts';

const LOCAL_SOURCES = ["'self'", 'data:', 'blob:'];

/** Serves a web export: its files, and its one page for every other address. */
export function servePages(folder: string): Router {
  const forever = { immutable: true, maxAge: '1y', fallthrough: false };
  return Router()
    .use(
      helmet.contentSecurityPolicy({
        // An office may run it over plain HTTP on its own network.
        directives: {
          imgSrc: [...LOCAL_SOURCES, 'https:'],
          connectSrc: LOCAL_SOURCES,
          upgradeInsecureRequests: null,
        },
      }),
    )
    .use(serveCompressedScripts(folder))
    .use('/_expo', express.static(join(folder, '_expo'), forever))
    .use('/assets', express.static(join(folder, 'assets'), forever))
    .use(express.static(folder))
    .get('/{*page}', (request, response, next) =>
      extname(request.path) ? next() : response.sendFile('index.html', { root: folder }),
    );
}
