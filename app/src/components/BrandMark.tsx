import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import mark from '../assets/mark.json';
import { useTheme } from '../constants/theme.ts';

/** An arrow through a stack of slices. */
export function BrandMark({ size }: { size: number }): ReactNode {
  const theme = useTheme();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${mark.size} ${mark.size}`}
      fill="none"
      stroke={theme.fills.accent}
      strokeWidth={mark.strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round">
      {mark.paths.map((path) => (
        <Path key={path.d} {...path} />
      ))}
    </Svg>
  );
}
