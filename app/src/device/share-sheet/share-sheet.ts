import { Share } from 'react-native';

export const hasShareSheet: boolean = true;

/** The URL is part of `message`, because Android ignores the separate `url` field. */
export async function openShareSheet(text: string, url: string): Promise<void> {
  await Share.share({ message: `${text} ${url}` });
}
