import { Share } from 'react-native';

export type ShareText = (text: string) => Promise<void>;

export async function openShareSheet(text: string): Promise<void> {
  await Share.share({ message: text });
}
