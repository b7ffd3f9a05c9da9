import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  FONT_SIZE,
  LINE_HEIGHT,
  OVERLAY_COLORS,
  type OverlayItem,
  type OverlayLabel,
  type OverlayPath,
} from '../../../viewer/overlay/primitives.ts';

const Label = memo(function Label({
  text,
  backgroundColor,
  ...style
}: Omit<OverlayLabel, 'key'>): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.label, style]}>
      <Text style={{ backgroundColor }}>{text}</Text>
    </Text>
  );
});

const Stroke = memo(function Stroke({
  data,
  color,
  strokeWidth,
  fill = 'none',
  transform,
}: Omit<OverlayPath, 'key'>): ReactNode {
  return (
    <Path
      d={data}
      fill={fill}
      fillRule="evenodd"
      transform={transform}
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

export function NativeOverlay({ items }: { items: OverlayItem[] }): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width="100%" height="100%">
        {items
          .filter((item) => 'data' in item)
          .map(({ key, ...path }) => (
            <Stroke key={key} {...path} />
          ))}
      </Svg>
      {items
        .filter((item) => 'text' in item)
        .map(({ key, ...label }) => (
          <Label key={key} {...label} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  label: {
    position: 'absolute',
    fontSize: FONT_SIZE,
    lineHeight: LINE_HEIGHT,
    fontWeight: '500',
    fontVariant: ['tabular-nums'],
    textShadowColor: OVERLAY_COLORS.shadow,
    textShadowOffset: { width: 1, height: 1 },
    textShadowRadius: 2,
  },
});
