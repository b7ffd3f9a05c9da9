import type { ReactNode } from 'react';
import { useIsTablet } from '../utils/useLayout.ts';
import { Column } from './Layout.tsx';

/** Side by side on a tablet or desktop, and stacked on a phone. */
export function ColumnPair({
  children: [first, second],
}: {
  children: [ReactNode, ReactNode];
}): ReactNode {
  const isTablet = useIsTablet();
  return (
    <Column gap="lg" style={{ flexDirection: isTablet ? 'row' : 'column' }}>
      <Column gap="lg" grows={isTablet}>
        {first}
      </Column>
      <Column gap="lg" grows={isTablet}>
        {second}
      </Column>
    </Column>
  );
}
