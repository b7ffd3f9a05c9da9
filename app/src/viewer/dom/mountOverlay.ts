import { shallow } from 'zustand/vanilla/shallow';
import {
  FONT_SIZE,
  LINE_HEIGHT,
  OVERLAY_COLORS,
  type OverlayItem,
  type OverlayLabel,
  type OverlayPath,
} from '../overlay/primitives.ts';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
export const FILL_PARENT_STYLE =
  'position:absolute;left:0;top:0;width:100%;height:100%;';

function updateLabel(element: HTMLElement, label: OverlayLabel): void {
  const text =
    element.querySelector('span') ??
    element.appendChild(document.createElement('span'));
  text.textContent = label.text;
  text.style.cssText = label.backgroundColor
    ? `padding:2px 3px;background:${label.backgroundColor}`
    : '';
  element.style.cssText = `position:absolute;overflow:hidden;white-space:nowrap;text-overflow:ellipsis;contain:strict;
    left:${label.left}px;top:${label.top}px;width:${label.width}px;height:${LINE_HEIGHT}px;
    color:${label.color};text-align:${label.textAlign}`;
}

function updatePath(element: SVGElement, path: OverlayPath): void {
  element.setAttribute('d', path.data);
  element.setAttribute('stroke', path.color);
  element.setAttribute('stroke-width', `${path.strokeWidth}`);
}

/** Returns a function that gives `parent` one child per item, and touches only those that changed. */
function createChildUpdater<
  Item extends OverlayItem,
  Child extends HTMLElement | SVGElement,
>(
  parent: Element,
  createChild: () => Child,
  updateChild: (child: Child, item: Item) => void,
): (items: Item[]) => void {
  const children: Child[] = [];
  let previousItems: Item[] = [];
  return (items) => {
    for (const child of children.splice(items.length)) child.remove();
    items.forEach((item, index) => {
      if (shallow<Item | undefined>(item, previousItems[index])) return;
      const child = (children[index] ??= parent.appendChild(createChild()));
      child.dataset.overlay = item.key;
      updateChild(child, item);
    });
    previousItems = items;
  };
}

/** Adds the overlay's elements to `host`, and returns the function that redraws them. */
export function mountOverlay(
  host: HTMLElement,
): (items: OverlayItem[]) => void {
  const { shadow } = OVERLAY_COLORS;
  // A compositor layer of its own, so that new pixels don't repaint the text.
  const layer = host.appendChild(document.createElement('div'));
  layer.style.cssText = `${FILL_PARENT_STYLE}pointer-events:none;will-change:transform;
    font:500 ${FONT_SIZE}px/${LINE_HEIGHT}px -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;font-variant-numeric:tabular-nums;
    text-shadow:1px 1px ${shadow},-1px 1px ${shadow},1px -1px ${shadow},-1px -1px ${shadow}`;
  const svg = layer.appendChild(document.createElementNS(SVG_NAMESPACE, 'svg'));
  svg.style.cssText = `${FILL_PARENT_STYLE}fill:none;stroke-linecap:round;stroke-linejoin:round`;
  svg.ariaHidden = 'true';
  const updatePaths = createChildUpdater(
    svg,
    () => document.createElementNS(SVG_NAMESPACE, 'path'),
    updatePath,
  );
  const updateLabels = createChildUpdater(
    layer.appendChild(document.createElement('div')),
    () => document.createElement('div'),
    updateLabel,
  );
  return (items) => {
    updatePaths(items.filter((item) => 'data' in item));
    updateLabels(items.filter((item) => 'text' in item));
  };
}
