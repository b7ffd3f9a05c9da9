import type { ReactNode } from 'react';
import { useIsDesktop } from '../../utils/useLayout.ts';
import { Column } from '../Layout.tsx';

/** Two fields: side by side on a desktop, and stacked on a phone. */
export function FieldPair({
  children: [first, second],
}: {
  children: [ReactNode, ReactNode];
}): ReactNode {
  const isDesktop = useIsDesktop();
  return (
    <Column gap="lg" style={{ flexDirection: isDesktop ? 'row' : 'column' }}>
      <Column grows={isDesktop}>{first}</Column>
      <Column grows={isDesktop}>{second}</Column>
    </Column>
  );
}
