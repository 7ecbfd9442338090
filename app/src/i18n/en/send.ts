import type { Messages } from '../ko';

export const send: Messages['send'] = {};
