import { createContext, useContext, useRef, type ReactNode } from 'react';
import {
  View,
  type LayoutChangeEvent,
  type LayoutRectangle,
  type ViewProps,
} from 'react-native';

export const RowResizeContext = createContext<(() => void) | undefined>(
  undefined,
);

/** Calls the handler in `RowResizeContext` when its content changes its height, which moves the rows below. */
export function MeasuredRow(props: ViewProps): ReactNode {
  const onResize = useContext(RowResizeContext);
  const layoutRef = useRef<LayoutRectangle>(undefined);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const previous = layoutRef.current;
    layoutRef.current = layout;
    if (
      previous?.width === layout.width &&
      Math.abs(previous.height - layout.height) > 1
    )
      onResize?.();
  }

  return <View {...props} onLayout={onResize && handleLayout} />;
}
