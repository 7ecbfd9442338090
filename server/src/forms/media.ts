import type { MediaHolder } from '../media/holders';

export const formMedia: MediaHolder[] = [];
