export const hasShareSheet: boolean = 'share' in navigator;

export async function shareText(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    // AbortError means that the user closed the sheet.
    if ((error as Error).name !== 'AbortError') throw error;
  }
}

export async function copyText(text: string): Promise<void> {
  await navigator.clipboard.writeText(text);
}

/** Hands `url` to the app that handles it; a file goes to the browser's downloads. */
export function openExternalUrl(url: string): Promise<void> {
  const anchor = document.createElement('a');
  anchor.href = url;
  // Without it, an error response would replace the app's page.
  if (anchor.origin === location.origin) anchor.download = '';
  anchor.click();
  return Promise.resolve();
}
