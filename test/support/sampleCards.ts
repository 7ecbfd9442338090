import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { CaptureJob } from '@inyeon/contract';
import sharp from 'sharp';
import type { Client } from '../../dev/server/client';

export const samplePath = (name: string) =>
  fileURLToPath(new URL(`../../dev/cards/${name}.jpg`, import.meta.url));

/** A photo from dev/cards, whose labels.json says what is printed on it. */
export const samplePhoto = (name = 'construction') =>
  new File([readFileSync(samplePath(name))], `${name}.jpg`);

export async function blankPhoto() {
  const paper = sharp({ create: { width: 320, height: 240, channels: 3, background: 'white' } });
  return new File([new Uint8Array(await paper.jpeg().toBuffer())], 'blank.jpg');
}

export async function untilRead(client: Client, id: string): Promise<CaptureJob> {
  const job = await client.api.captures.get({ id, wait: 10 });
  return ['queued', 'recognising'].includes(job.state) ? untilRead(client, id) : job;
}

/** Uploads a photo and waits for its recognition to end. */
export async function capture(client: Client, image = samplePhoto(), form: Record<string, string> = {}) {
  return untilRead(client, (await client.upload<CaptureJob>('/captures', { image, ...form })).id);
}
