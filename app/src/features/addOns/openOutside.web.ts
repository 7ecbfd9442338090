import { parseLink } from '@inyeon/contract';
import type { AddOn } from '@inyeon/contract';

/** A browser cannot tell whether an app is installed, so it opens the first link that is a web address. */
export function openOutside({ webUrl, deepLink, iosStoreUrl, androidStoreUrl }: AddOn): Promise<boolean> {
  const stores = /iPhone|iPad|Macintosh/.test(navigator.userAgent)
    ? [iosStoreUrl, androidStoreUrl]
    : [androidStoreUrl, iosStoreUrl];
  const page = [webUrl, deepLink, ...stores].find((link) => link && parseLink('webUrl', link));
  if (page) window.open(page, '_blank', 'noopener,noreferrer');
  return Promise.resolve(Boolean(page));
}
