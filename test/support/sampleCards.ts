import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const samplePath = (name: string) =>
  fileURLToPath(new URL(`../../dev/cards/${name}.jpg`, import.meta.url));

/** A photo from dev/cards, whose labels.json says what is printed on it. */
export const samplePhoto = (name = 'construction') =>
  new File([readFileSync(samplePath(name))], `${name}.jpg`);
