/** A phone build names its server in EXPO_PUBLIC_SERVER_URL. */
export function getServerUrl(): string {
  const url = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!url) throw new Error('EXPO_PUBLIC_SERVER_URL was not set at build time');
  return url.replace(/\/+$/, '');
}
