/** As near to `name` as a phone can store. */
export const deviceFileName = (name: string): string =>
  name
    .replace(/[\\/:*?"<>|%#]|^\./g, '_')
    // expo-file-system leaves square brackets unescaped in a file's address, which Android then refuses.
    .replaceAll('[', '(')
    .replaceAll(']', ')');
