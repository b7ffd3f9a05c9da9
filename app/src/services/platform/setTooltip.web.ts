export function setTooltip(view: unknown, text: string): void {
  if (view instanceof HTMLElement) view.title = text;
}
