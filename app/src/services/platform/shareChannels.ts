import Clipboard from '@react-native-clipboard/clipboard';
import { Linking, Share } from 'react-native';

export const hasShareSheet: boolean = true;

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

export function copyText(text: string): Promise<void> {
  Clipboard.setString(text);
  return Promise.resolve();
}

/** Hands `url` to the app that handles it; a file goes to the browser's downloads. */
export async function openExternalUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}
