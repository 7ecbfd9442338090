export const LINK_FIELDS = ['deepLink', 'iosStoreUrl', 'androidStoreUrl', 'webUrl'] as const;
export type LinkField = (typeof LINK_FIELDS)[number];

const WEB_SCHEMES = ['http', 'https'];

const ALLOWED_SCHEMES = {
  iosStoreUrl: [...WEB_SCHEMES, 'itms-apps'],
  androidStoreUrl: [...WEB_SCHEMES, 'market', 'onestore'],
  webUrl: WEB_SCHEMES,
};

// Any app may own any scheme, so a deep link can only be held against those that run code, read files or install.
const DANGEROUS_SCHEME =
  /^(.*script|data|blob|file|filesystem|content|about|jar|view-source|intent|android-app|itms-services|ms-msdt|search-ms)$/;

// `host:8080` names a port, not a scheme.
const SCHEME = /^(?![^:]*\.[^:]*:\d{1,5}(?:[/?#]|$))([a-z][a-z\d+.-]*):/i;
const WEB_ADDRESS = /^https?:\/\/[\p{L}\d][\p{L}\d._-]*(:\d{1,5})?([/?#]|$)/u;
const BARE_HOST = /^[^/?#.]+\.[^/?#]/;

/** A link as it is to be stored and opened, or null if it is malformed or unsafe. A bare host gets `https://`. */
export function parseLink(field: LinkField, typed: string): string | null {
  const text = typed.trim();
  if (/[\s\p{C}\\]/u.test(text)) return null;

  const scheme = SCHEME.exec(text)?.[1]?.toLowerCase();
  if (!scheme)
    return field !== 'deepLink' && BARE_HOST.test(text) ? parseLink(field, `https://${text}`) : null;

  const link = scheme + text.slice(scheme.length);
  if (WEB_SCHEMES.includes(scheme)) return WEB_ADDRESS.test(link) ? link : null;
  const safe =
    field === 'deepLink' ? !DANGEROUS_SCHEME.test(scheme) : ALLOWED_SCHEMES[field].includes(scheme);
  return safe ? link : null;
}
