import type { Messages } from '../ko';

export const forms: Messages['forms'] = {};
