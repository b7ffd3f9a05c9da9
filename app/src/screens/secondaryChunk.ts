import { createChunk, useChunk } from '../services/chunks.ts';

export const secondaryChunk = createChunk(
  () => import('./secondaryScreens.ts'),
);

/** The number's digits are grouped once the phone metadata has loaded. */
export function useFormattedPhone(e164Number: string | null): string | null {
  const state = useChunk(secondaryChunk, e164Number !== null);
  return (
    e164Number && (state.exports?.formatPhoneNumber(e164Number) ?? e164Number)
  );
}
