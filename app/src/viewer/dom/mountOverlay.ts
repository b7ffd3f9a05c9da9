import {
  FONT_SIZE,
  LINE_HEIGHT,
  OVERLAY_COLORS,
  type OverlayItem,
  type OverlayLabel,
  type OverlayPath,
} from '../overlay/primitives.ts';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
const LABEL_STYLE_FIELDS = [
  'left',
  'top',
  'width',
  'color',
  'backgroundColor',
  'textAlign',
] as const;
const PATH_ATTRIBUTES = [
  ['d', 'data'],
  ['stroke', 'color'],
  ['stroke-width', 'strokeWidth'],
  ['fill', 'fill'],
  ['transform', 'transform'],
] as const;
export const FILL_PARENT_STYLE =
  'position:absolute;left:0;top:0;width:100%;height:100%;';

function createLabel(): HTMLElement {
  const element = document.createElement('div');
  element.appendChild(document.createElement('span')).append(new Text());
  return element;
}

/** A slice change alters little but some texts, and then no style is recalculated. */
function updateLabel(
  element: HTMLElement,
  label: OverlayLabel,
  previous?: OverlayLabel,
): void {
  const text = element.firstChild as HTMLElement;
  if (label.text !== previous?.text) text.firstChild!.nodeValue = label.text;
  if (LABEL_STYLE_FIELDS.every((name) => label[name] === previous?.[name]))
    return;
  text.style.cssText = label.backgroundColor
    ? `padding:2px 3px;background:${label.backgroundColor}`
    : '';
  element.style.cssText = `position:absolute;overflow:hidden;white-space:nowrap;text-overflow:ellipsis;contain:strict;
    left:${label.left}px;top:${label.top}px;width:${label.width}px;height:${LINE_HEIGHT}px;
    color:${label.color};text-align:${label.textAlign}`;
}

function updatePath(
  element: SVGElement,
  path: OverlayPath,
  previous?: OverlayPath,
): void {
  for (const [attribute, name] of PATH_ATTRIBUTES) {
    if (path[name] === previous?.[name]) continue;
    if (path[name] === undefined) element.removeAttribute(attribute);
    else element.setAttribute(attribute, `${path[name]}`);
  }
}

/** Returns a function that gives `parent` one child per item. */
function createChildUpdater<
  Item extends OverlayItem,
  Child extends HTMLElement | SVGElement,
>(
  parent: Element,
  createChild: () => Child,
  updateChild: (child: Child, item: Item, previous?: Item) => void,
): (items: Item[]) => void {
  const children: Child[] = [];
  let previousItems: Item[] = [];
  return (items) => {
    for (const child of children.splice(items.length)) child.remove();
    items.forEach((item, index) => {
      const previous = previousItems[index];
      const child = (children[index] ??= parent.appendChild(createChild()));
      if (item.key !== previous?.key) child.dataset.overlay = item.key;
      updateChild(child, item, previous);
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
  svg.style.cssText = `${FILL_PARENT_STYLE}fill:none;fill-rule:evenodd;stroke-linecap:round;stroke-linejoin:round`;
  svg.ariaHidden = 'true';
  const updatePaths = createChildUpdater(
    svg,
    () => document.createElementNS(SVG_NAMESPACE, 'path'),
    updatePath,
  );
  const updateLabels = createChildUpdater(
    layer.appendChild(document.createElement('div')),
    createLabel,
    updateLabel,
  );
  return (items) => {
    updatePaths(items.filter((item) => 'data' in item));
    updateLabels(items.filter((item) => 'text' in item));
  };
}
