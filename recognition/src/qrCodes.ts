import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { greyOf, type Raster } from './photo/raster';

export type QrReader = (card: Raster) => Promise<string[]>;

export async function loadQrReader(): Promise<QrReader> {
  // Left to itself, the library would fetch this file from a CDN.
  const wasm = await readFile(createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'));
  await prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer }, fireImmediately: true });

  return async (card) => {
    // As a PGM file, which takes the library half as long as four channels of pixels do.
    const image = Buffer.concat([Buffer.from(`P5 ${card.width} ${card.height} 255\n`), greyOf(card)]);
    const found = await readBarcodes(image, {
      formats: ['QRCodeModel2'],
      tryRotate: false,
      textMode: 'Plain',
    });
    return found.map((code) => code.text);
  };
}
