import type { ReactNode } from 'react';
import { spacing } from '../../constants/tokens.ts';
import { useIsTablet } from '../../utils/useLayout.ts';
import { Column } from '../Layout.tsx';
import { useScreenGutter } from './useScreenGutter.ts';

/** Aligns a workspace panel, which pads itself by `spacing.md`, with the header of a screen of its own. */
export function PanelInset({ children }: { children: ReactNode }): ReactNode {
  const paddingHorizontal = useScreenGutter() - spacing.md;
  // A phone's editor toolbar needs the whole width.
  return (
    <Column grows style={useIsTablet() && { paddingHorizontal }}>
      {children}
    </Column>
  );
}
