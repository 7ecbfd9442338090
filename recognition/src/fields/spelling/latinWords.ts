/** In a sans-serif face 0 and O, and 1, l and I, differ only by the letters around them. */
const REPAIRS: [RegExp, string][] = [
  [/(?<=\b[A-Z]{2,})0(?![\d-])|(?<=\b[A-Z]+)0(?=[A-Z]{2}|\.)|\b0(?=[a-z]{3})/g, 'O'],
  [/(?<=\b[A-Z]?[a-z]+)0(?=[a-z])|(?<=-[rd])0\b/g, 'o'],
  [/(?<=\b[A-Z])l\b|(?<=\b[A-Z]{2,})l(?![a-z])|\bl(?=[A-Z]+\b|n[cdfnstv])/g, 'I'],
  [/(?<=-)[gq][il1]{1,2}I?\b/g, 'gil'],
  [/(?<=[sS]tra)B(?=e\b)/g, 'ß'],
];

export function repairLatinWords(text: string): string {
  return REPAIRS.reduce((repaired, [misread, meant]) => repaired.replace(misread, meant), text);
}
