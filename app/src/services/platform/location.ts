import { Linking } from 'react-native';

/** Replaces the link that launched the app. Null opens the first page. */
let requestedUrl: string | null | undefined;

/** Remembers links that arrive while no navigator is mounted, until the returned function is called. */
export function trackIncomingLinks(): () => void {
  requestedUrl = undefined;
  const subscription = Linking.addEventListener('url', ({ url }) => {
    requestedUrl = url;
  });
  return () => subscription.remove();
}

/** The link that the next navigator opens. */
export async function getRequestedUrl(): Promise<string | null> {
  if (requestedUrl !== undefined) return requestedUrl;
  return (await Linking.getInitialURL()) ?? null;
}

/** Makes the next navigator open the first page. */
export function resetLocation(): void {
  requestedUrl = null;
}
