import { spacing } from '../../constants/tokens.ts';
import { useIsDesktop } from '../../utils/useLayout.ts';

export function useScreenGutter(): number {
  return useIsDesktop() ? spacing.xl : spacing.lg;
}
