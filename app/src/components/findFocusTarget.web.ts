/** The first of `candidates` that is still displayed, or else the displayed title in `scope`. */
export function findFocusTarget(
  candidates: (Element | null)[],
  scope: ParentNode = document,
): HTMLElement | undefined {
  return [...candidates, ...scope.querySelectorAll('h1')].find(
    (element): element is HTMLElement =>
      element instanceof HTMLElement && element.offsetParent !== null,
  );
}
