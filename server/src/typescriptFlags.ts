import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';

/** Node's flags for a child process that runs our TypeScript source, from any working folder. */
export const TYPESCRIPT_FLAGS = [
  '--import',
  pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href,
];
