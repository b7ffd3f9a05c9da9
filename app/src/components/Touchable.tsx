import {
  useId,
  useState,
  type ComponentRef,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../constants/theme.ts';
import { detectDoubleTap } from '../services/platform/detectDoubleTap';
import { playHaptic, type HapticEffect } from '../services/platform/haptics.ts';
import { focusAdjacentRadio } from '../services/platform/focusAdjacentRadio';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'children'
> {
  ref?: Ref<ComponentRef<typeof View>>;
  children?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default background under the mouse. */
  hoverStyle?: StyleProp<ViewStyle>;
  /** Replaces the default dimming. */
  disabledStyle?: StyleProp<ViewStyle>;
  haptic?: HapticEffect;
  /** Identifies what a press does, for a control whose action can change. */
  actionKey?: string;
}

let previousActionKey: string | undefined;

/** The base of every control: a role, and hover, pressed, disabled and haptic feedback. */
export function Touchable({
  onPress,
  style,
  hoverStyle,
  disabledStyle = styles.disabled,
  haptic = 'press',
  actionKey,
  ...props
}: TouchableProps): ReactNode {
  const theme = useTheme();
  const controlId = useId();
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      role="button"
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      onPress={(event) => {
        const currentKey = actionKey ?? props['aria-label'] ?? controlId;
        const isOtherAction = currentKey !== previousActionKey;
        previousActionKey = currentKey;
        // The first tap replaced its control, as Save does with Issue invoice.
        if (detectDoubleTap(event) && isOtherAction) return;
        playHaptic(haptic);
        onPress?.();
      }}
      onKeyDown={(event) => {
        if (props.role === 'radio') focusAdjacentRadio(event);
        // react-native-web answers Space only for the role button.
        const isButton = (props.role ?? 'button') === 'button';
        if (Platform.OS !== 'web' || isButton || event.nativeEvent.key !== ' ')
          return;
        event.preventDefault();
        if (!props.disabled) onPress?.();
      }}
      style={({ pressed }) => [
        style,
        isHovered &&
          !props.disabled &&
          (hoverStyle ?? { backgroundColor: theme.hover }),
        pressed && styles.pressed,
        props.disabled && disabledStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
