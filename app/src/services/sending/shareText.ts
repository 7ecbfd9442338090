import { Share } from 'react-native';

/** Hands text to the share sheet, where the messengers are. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: text });
  return 'shared';
}
