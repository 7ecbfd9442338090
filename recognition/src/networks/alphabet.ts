import tables from '../../models/line-reader.json';

/** What a frame can hold: nothing, a Hangul syllable (for Paddle, a Chinese character), or a symbol. */
export const BLANK = 0;
export const SYLLABLE = 1;
export const KINDS = ['', '', ...tables.symbols];
export const SPACE = KINDS.indexOf(' ');
/** What our network makes of another script, or of a character that is upside down. */
export const UNREADABLE = KINDS.indexOf('\ufffd');

export const JAMO = { initials: 19, medials: 21, finals: 28 };

/** The log-probability of each syllable that Korean uses. */
export const SYLLABLE_PRIORS: Record<string, number> = tables.priors;

/** Titles, departments and place names. */
export const CARD_WORDS: string[] = tables.lexicon;
