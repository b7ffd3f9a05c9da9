export function scrollIntoView(view: unknown): void {
  if (view instanceof HTMLElement) view.scrollIntoView({ block: 'nearest' });
}
