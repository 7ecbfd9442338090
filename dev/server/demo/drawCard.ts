import { createRequire } from 'node:module';
import sharp from 'sharp';
import type { OverlayOptions } from 'sharp';
import { cycle } from './customers';
import type { Customer } from './customers';

const FONT_FILE = createRequire(import.meta.url).resolve(
  'pretendard/dist/public/static/Pretendard-Medium.otf',
);
const BRAND_COLOURS = [
  '#1f5a63',
  '#25345f',
  '#7a3b2e',
  '#b4552f',
  '#3f7a3f',
  '#5a4a8a',
  '#9a7414',
  '#1f6f9a',
  '#54343f',
  '#2f2f30',
  '#35605a',
];
const MARKS = [
  'M70 122 l30 -52 l30 52z M118 122 l16 -30 l16 30z',
  'M70 70 h24 l26 26 l-26 26 h-24 l26 -26z M106 70 h14 l26 26 l-26 26 h-14 l26 -26z',
  'M76 122 v-30 h18 v30z M100 122 v-52 h18 v52z M124 122 v-40 h18 v40z',
  'M108 68 a28 28 0 1 0 0.1 0z M108 84 a12 12 0 1 1 -0.1 0z',
];

async function print(
  text: string,
  colour: string,
  size: number,
  left: number,
  top: number,
): Promise<OverlayOptions> {
  const markup = `<span foreground="${colour}">${text}</span>`;
  const input = await sharp({
    text: { text: markup, font: `Pretendard Medium ${size}`, fontfile: FONT_FILE, rgba: true, spacing: 10 },
  })
    .png()
    .toBuffer();
  return { input, left, top };
}

/** A printed card for a demo customer, in the style of their company. */
export async function drawCard(customer: Customer, index: number): Promise<File> {
  const style = index % BRAND_COLOURS.length;
  const brand = cycle(BRAND_COLOURS, style);
  const [paper, ink, accent] =
    style % 4 === 1 ? [brand, '#ffffff', '#ffffff'] : ['#fffefb', '#2b2b2b', brand];
  const band =
    style % 2 === 0 ? '<rect y="480" width="900" height="20"/>' : '<rect x="840" width="60" height="500"/>';
  const stock = `<svg width="900" height="500"><rect width="900" height="500" fill="${paper}"/>
    <g fill="${brand}">${band}</g><path fill="${accent}" d="${cycle(MARKS, style)}"/></svg>`;

  const lines = await Promise.all([
    print(customer.companyName, accent, 40, 166, 78),
    print(`${customer.name}<span size="45%">    ${customer.dept} ${customer.title}</span>`, ink, 64, 70, 210),
    print('M\nE\nA', accent, 27, 70, 336),
    print(`${customer.mobile}\n${customer.email}\n${customer.address}`, ink, 27, 116, 336),
  ]);
  return new File(
    [new Uint8Array(await sharp(Buffer.from(stock)).composite(lines).jpeg({ quality: 88 }).toBuffer())],
    'card.jpg',
  );
}
