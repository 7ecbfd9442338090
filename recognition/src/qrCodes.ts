import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { toSharp, type Raster } from './photo/raster';

export type QrReader = (card: Raster) => Promise<string[]>;

export async function loadQrReader(): Promise<QrReader> {
  // Left to itself, the library would fetch this file from a CDN.
  const wasm = await readFile(createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'));
  await prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer }, fireImmediately: true });

  return async (card) => {
    const rgba = await toSharp(card).ensureAlpha().raw().toBuffer();
    const data = new Uint8ClampedArray(rgba.buffer as ArrayBuffer, rgba.byteOffset, rgba.length);
    const found = await readBarcodes(
      { data, width: card.width, height: card.height, colorSpace: 'srgb' },
      { formats: ['QRCodeModel2'], tryRotate: false, textMode: 'Plain' },
    );
    return found.map((code) => code.text);
  };
}
