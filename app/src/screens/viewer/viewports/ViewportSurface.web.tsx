import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { mountViewport } from '../../../viewer/dom/mountViewport.ts';
import type { ViewportSurfaceProps } from './Viewport.tsx';

export function ViewportSurface({
  viewer,
  viewportIndex,
  isFocused,
  onFailureChange,
}: ViewportSurfaceProps): ReactNode {
  const containerRef = useRef(null);
  useLayoutEffect(() => {
    const container: unknown = containerRef.current;
    if (!isFocused || !(container instanceof HTMLElement)) return;
    return mountViewport(container, viewer, viewportIndex, onFailureChange);
  }, [viewer, viewportIndex, isFocused, onFailureChange]);
  return <View ref={containerRef} style={StyleSheet.absoluteFill} />;
}
