import { spacing } from '../../constants/tokens.ts';
import { useIsTablet } from '../../utils/useLayout.ts';

export function useScreenGutter(): number {
  return useIsTablet() ? spacing.xl : spacing.lg;
}
