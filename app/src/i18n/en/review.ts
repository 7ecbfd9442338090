import type { Messages } from '../ko';

export const review: Messages['review'] = {};
