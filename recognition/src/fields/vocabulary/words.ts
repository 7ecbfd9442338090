/** A list written as words between spaces; an underscore stands for a space inside a word. */
export function words(list: string): string[] {
  return list
    .trim()
    .split(/\s+/)
    .map((word) => word.replaceAll('_', ' '));
}

/** A pattern for any word of such a list, longest first. Spaces inside a word are optional. */
export function anyOf(list: string): string {
  const patterns = words(list)
    .sort((a, b) => b.length - a.length)
    .map((word) => word.replace(/[.()]/g, '\\$&').replaceAll(' ', ' ?'));
  return `(?:${patterns.join('|')})`;
}
