import type { SyntheticEvent } from 'react';

const STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** An arrow key moves the focus within the group. It checks nothing, because a radio may switch the tenant or the patient. */
export function focusAdjacentRadio(
  event: SyntheticEvent<HTMLElement, KeyboardEvent>,
): void {
  const { key, altKey, ctrlKey, metaKey } = event.nativeEvent;
  const step = STEPS[key];
  const group = event.currentTarget.closest('[role=radiogroup]');
  if (!step || !group || altKey || ctrlKey || metaKey) return;
  event.preventDefault();
  const radios = [
    ...group.querySelectorAll<HTMLElement>(
      '[role=radio]:not([aria-disabled=true])',
    ),
  ];
  const index = radios.indexOf(event.currentTarget);
  radios.at((index + step) % radios.length)?.focus();
}
