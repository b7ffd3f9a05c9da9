import type { ReactNode } from 'react';
import { useIsTablet } from '../../utils/useLayout.ts';
import { Column } from '../Layout.tsx';

/** Two fields: side by side on a tablet or desktop, and stacked on a phone. */
export function FieldPair({
  children: [first, second],
}: {
  children: [ReactNode, ReactNode];
}): ReactNode {
  const isTablet = useIsTablet();
  return (
    <Column gap="lg" style={{ flexDirection: isTablet ? 'row' : 'column' }}>
      <Column grows={isTablet}>{first}</Column>
      <Column grows={isTablet}>{second}</Column>
    </Column>
  );
}
