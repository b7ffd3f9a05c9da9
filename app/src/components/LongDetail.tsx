import type { ReactNode } from 'react';
import type { Detail } from './DetailList.tsx';
import { Column } from './Layout.tsx';
import { Text } from './Text.tsx';

/** A labelled value that takes the whole width. An empty one is left out. */
export function LongDetail({ label, value }: Detail): ReactNode {
  if (!value) return null;
  return (
    <Column>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </Column>
  );
}
