import type { Messages } from '../ko';

export const cardForm: Messages['cardForm'] = {};
