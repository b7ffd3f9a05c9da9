/** For animations that JavaScript drives. index.html turns off those of CSS. */
export function useReducedMotion(): boolean {
  return matchMedia('(prefers-reduced-motion: reduce)').matches;
}
