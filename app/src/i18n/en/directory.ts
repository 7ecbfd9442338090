import type { Messages } from '../ko';

export const directory: Messages['directory'] = {};
