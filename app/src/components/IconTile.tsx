import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTheme, type Tone } from '../constants/theme.ts';
import { Column } from './Layout.tsx';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon: Icon,
  tone = 'accent',
  size = 48,
}: IconTileProps): ReactNode {
  const theme = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        backgroundColor: theme.tints[tone],
      }}>
      <Icon size={size / 2} color={theme.text[tone]} />
    </Column>
  );
}
