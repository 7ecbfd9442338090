import './page.css';
import type { Preferences } from '../services/preferences';
import { PALETTES } from './tokens';
import type { Scheme } from './tokens';

/** Makes what the browser draws and speaks, such as scroll bars and read-out text, match the app. */
export function dressWindow(scheme: Scheme, { language }: Preferences): void {
  const page = document.documentElement;
  page.lang = language;
  page.style.colorScheme = scheme;
  page.style.backgroundColor = PALETTES[scheme].canvas;
}
