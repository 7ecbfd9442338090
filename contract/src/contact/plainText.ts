/** One tidy line: composed, without control or invisible characters, single-spaced and trimmed. */
export function tidy(text: string): string {
  return text
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\p{Cs}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .normalize('NFC')
    .trim();
}

/** Also turns full-width letters, signs such as ㈜ and every kind of dash into their plain forms. */
export function plain(text: string): string {
  return tidy(text.replace(/ㆍ/g, '·').normalize('NFKC')).replace(/[\u2010-\u2015\u2212]/g, '-');
}

export function withoutAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
}

/** The form in which spacing, case and punctuation no longer tell two spellings apart. */
export function lettersAndDigits(text: string): string {
  return plain(text)
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}
