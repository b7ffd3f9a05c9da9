export const SHORTCUT_LABEL: string | null = navigator.userAgent.includes('Mac')
  ? '⌘K'
  : 'Ctrl K';

export function subscribeToSearchShortcut(listener: () => void): () => void {
  function handleKeyDown(event: KeyboardEvent): void {
    if (!(event.ctrlKey || event.metaKey) || event.altKey || event.shiftKey)
      return;
    if (event.key.toLowerCase() !== 'k') return;
    event.preventDefault();
    event.stopPropagation();
    listener();
  }
  // In the capture phase, because a TextInput stops key events from bubbling.
  window.addEventListener('keydown', handleKeyDown, true);
  return () => window.removeEventListener('keydown', handleKeyDown, true);
}
