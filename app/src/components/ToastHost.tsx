import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastAnimationConfig,
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { useTheme } from '../constants/theme.ts';
import { radii, spacing, spring } from '../constants/tokens.ts';
import type { ToastProps } from '../utils/toasts.ts';
import { useIsDesktop, useIsTablet } from '../utils/useLayout.ts';
import { Button } from './Button.tsx';
import { useReducedMotion } from './motion/useReducedMotion';
import {
  measureToastAnchor,
  useToastAnchorBottom,
} from './screen/toastAnchor.ts';
import { Text } from './Text.tsx';

type ToastParams = ToastConfigParams<ToastProps>;

const ICONS = { success: CircleCheck, info: Info, error: CircleAlert };

function ToastCard({
  type,
  text1,
  props,
  isVisible,
  hide,
}: ToastParams): ReactNode {
  const theme = useTheme();
  // A toast with an action stays longer, so it covers no more than its text needs.
  const isFullWidth = !useIsTablet() && !props.action;
  if (!isVisible) return null;
  const tone = type as keyof typeof ICONS;
  const Icon = ICONS[tone];
  return (
    <View
      role="alert"
      style={[
        styles.card,
        isFullWidth ? styles.fullWidth : styles.contentWidth,
        {
          backgroundColor: theme.hover,
          borderColor: theme.borderStrong,
          boxShadow: theme.floatingShadow,
        },
      ]}>
      <View style={[styles.bar, { backgroundColor: theme.fills[tone] }]} />
      <View style={styles.icon}>
        <Icon size={20} color={theme.text[tone]} />
      </View>
      <Text style={styles.message}>{text1}</Text>
      {props.action && (
        <Button
          variant="text"
          isCompact
          label={props.action.label}
          onPress={() => {
            hide();
            props.action?.onPress();
          }}
        />
      )}
    </View>
  );
}

const renderToast = (params: ToastParams): ReactNode => (
  <ToastCard {...params} />
);

const TOAST_CONFIG: ToastConfig = {
  success: renderToast,
  info: renderToast,
  error: renderToast,
};

const SPRING_ANIMATION: ToastAnimationConfig = { type: 'spring', ...spring };
const NO_ANIMATION: ToastAnimationConfig = { type: 'timing', duration: 0 };

/** On a phone, toasts appear below the screen's header, whose title can be the patient's name. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const isDesktop = useIsDesktop();
  const isMotionReduced = useReducedMotion();
  const headerBottom = useToastAnchorBottom();
  const top = Math.max(insets.top, isDesktop ? 0 : headerBottom - spacing.sm);
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer, { top }]}>
      <Toast
        config={TOAST_CONFIG}
        animationConfig={isMotionReduced ? NO_ANIMATION : SPRING_ANIMATION}
        topOffset={spacing.sm}
        onShow={measureToastAnchor}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'box-none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    marginHorizontal: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    overflow: 'hidden',
  },
  fullWidth: { alignSelf: 'stretch' },
  contentWidth: { maxWidth: 440 },
  bar: { width: 4, alignSelf: 'stretch' },
  icon: { marginLeft: spacing.md },
  message: {
    flexGrow: 1,
    paddingVertical: spacing.md,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
  },
});
