import type { Command } from '../input/commands.ts';
import { CROSSHAIR_KEY, findShortcut } from '../input/shortcuts.ts';
import type { Viewer } from '../Viewer.ts';
import { focusCrosshair } from './mountCrosshair.ts';

const TEXT_TARGETS =
  'input, textarea, select, [contenteditable], [role="dialog"]';
const ARROW_KEY_TARGETS = '[role="separator"], [role="radio"]';

/** Handles the page's keys outside text fields and dialogs, until the returned function is called. */
export function bindShortcuts(viewer: Viewer, onHelp: () => void): () => void {
  const pageCommands: Record<string, Command> = {
    '?': onHelp,
    [CROSSHAIR_KEY]: focusCrosshair,
  };
  function handleKeyDown(event: KeyboardEvent): void {
    const { target, key } = event;
    if (
      event.defaultPrevented ||
      event.ctrlKey ||
      event.metaKey ||
      event.altKey
    )
      return;
    if (!(target instanceof Element) || target.closest(TEXT_TARGETS)) return;
    if (key.length > 1 && target.closest(ARROW_KEY_TARGETS)) return;
    const prefix = event.shiftKey && key.startsWith('Arrow') ? 'Shift+' : '';
    const runCommand =
      pageCommands[key.toUpperCase()] ?? findShortcut(prefix + key);
    if (!runCommand) return;
    event.preventDefault();
    runCommand(viewer);
  }
  document.addEventListener('keydown', handleKeyDown);
  return () => document.removeEventListener('keydown', handleKeyDown);
}
