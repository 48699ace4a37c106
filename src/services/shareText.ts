import { Share } from 'react-native';

/** Offers text in the share sheet, for a message or a mail. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: text });
  return 'shared';
}
