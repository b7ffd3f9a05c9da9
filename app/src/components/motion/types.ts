// On a phone, the components of this directory use Reanimated and Gesture
// Handler. A browser animates without them, which saves 1.1 MB of script.
import type { FC, ReactNode } from 'react';
import type { StyleProp, ViewProps, ViewStyle } from 'react-native';
import type { animations } from '../../constants/tokens.ts';

export interface AnimatedViewProps extends ViewProps {
  /** It starts when the view mounts, unless motion is reduced. */
  animation: keyof typeof animations;
}

export interface SheetPanelProps {
  /** Called when the user has dragged the panel down. */
  onClose: () => void;
  /** The least distance from the top of the window. */
  topInset: number;
  handleComponent: FC;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export interface SwipeableProps {
  actionWidth: number;
  /** Called only while the action shows, so the keyboard and screen readers skip it. */
  renderAction: (closeRow: () => void) => ReactNode;
  children: ReactNode;
}
