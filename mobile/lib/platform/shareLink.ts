import { Platform, Share } from 'react-native';

export type SharedLink = { url: string; title: string };

/** Opens the system's share sheet. Resolves to false if the person closes it. */
export async function shareLink({ url, title }: SharedLink) {
  // Android shares `message` alone.
  const content =
    Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` };
  const { action } = await Share.share(content);
  return action === Share.sharedAction;
}
