const PARENTS_BY_SECTION = new Map([
  ['review', '/queue'],
  ['share-requests', '/cards'],
  ['posts', '/boards'],
  ['my-card', '/me'],
  ['exchanges', '/me'],
  ['points', '/me'],
  ['legal', '/me'],
]);

export function parentOf(pathname: string): string {
  if (pathname === '/admin') return '/me';
  const segments = pathname.split('/');
  return PARENTS_BY_SECTION.get(segments[1] ?? '') ?? (segments.slice(0, -1).join('/') || '/');
}
