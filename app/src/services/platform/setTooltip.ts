/** A touch screen has no hover, so it shows no tooltip. */
export function setTooltip(_view: unknown, _text: string): void {}
