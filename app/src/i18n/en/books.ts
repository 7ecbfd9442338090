import type { Messages } from '../ko';

export const books: Messages['books'] = {};
