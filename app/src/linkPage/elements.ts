import { createElement as createSvg, type IconNode } from 'lucide';
import mark from '../assets/mark.json';
import { darkTheme } from '../constants/colors.ts';

export type Child = Node | string | false | null;

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  attributes: Record<string, string>,
  ...children: Child[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  for (const [name, value] of Object.entries(attributes))
    element.setAttribute(name, value);
  element.append(
    ...children.filter((child) => child !== false && child !== null),
  );
  return element;
}

export function createButton(
  label: string,
  onClick: () => void,
  className = 'primary',
): HTMLButtonElement {
  const button = createElement(
    'button',
    { type: 'button', class: className },
    label,
  );
  button.addEventListener('click', onClick);
  return button;
}

export function createIconButton(
  icon: IconNode,
  label: string,
  onClick: () => void,
): HTMLButtonElement {
  const button = createButton('', onClick, 'icon');
  button.title = label;
  button.setAttribute('aria-label', label);
  button.append(
    createSvg(icon, { width: 20, height: 20, 'aria-hidden': 'true' }),
  );
  return button;
}

export function createBrandMark(size: number): SVGElement {
  return createSvg(
    mark.paths.map((path) => ['path', path]),
    {
      width: size,
      height: size,
      viewBox: `0 0 ${mark.size} ${mark.size}`,
      stroke: darkTheme.fills.accent,
      'stroke-width': mark.strokeWidth,
      'aria-hidden': 'true',
    },
  );
}
