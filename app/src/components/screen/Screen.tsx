import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useRef, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView, useSafeAreaFrame } from 'react-native-safe-area-context';
import { useTheme } from '../../constants/theme.ts';
import { contentWidths, spacing } from '../../constants/tokens.ts';
import { useIsDesktop, useIsTablet } from '../../utils/useLayout.ts';
import { Button } from '../Button.tsx';
import { FieldGroup } from '../fields/FieldGroup.tsx';
import { Column } from '../Layout.tsx';
import { OfflineBanner } from '../states/OfflineBanner.tsx';
import {
  FLOATING_BUTTON_INSET,
  FloatingButton,
  type ScreenAction,
} from './FloatingButton.tsx';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader.tsx';
import { useScreenFocus } from './useScreenFocus';
import { useScreenGutter } from './useScreenGutter.ts';
import { useToastAnchor } from './toastAnchor.ts';

interface ScreenProps extends ScreenHeaderProps {
  /** The content's greatest width on a desktop. */
  width?: keyof typeof contentWidths;
  /** False for content that scrolls and pads itself, such as PagedList. */
  scrolls?: boolean;
  /** A floating button on a phone, and a header button on a desktop. */
  primaryAction?: ScreenAction | false;
  /** Search and filters, fixed below the header. */
  toolbar?: ReactNode;
  /** A sticky action bar that stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a signed-in screen: safe area, header, offline banner and content. */
export function Screen({
  width = 'page',
  scrolls = true,
  primaryAction,
  toolbar,
  footer,
  actions,
  children,
  ...header
}: ScreenProps): ReactNode {
  const theme = useTheme();
  const isDesktop = useIsDesktop();
  const isTablet = useIsTablet();
  const isAboveTabBar =
    use(BottomTabBarHeightContext) !== undefined && !isDesktop;
  const widthStyle = [
    styles.centered,
    isDesktop && { maxWidth: contentWidths[width] },
  ];
  const columnStyle = [widthStyle, { paddingHorizontal: useScreenGutter() }];
  const bannerHeight = useSafeAreaFrame().y;
  const floatingAction = !isDesktop && primaryAction;
  const containerRef = useRef(null);
  useScreenFocus(containerRef);
  const headerRef = useToastAnchor();

  return (
    <SafeAreaView
      ref={containerRef}
      edges={isAboveTabBar ? ['top', 'left', 'right'] : undefined}
      style={[styles.fill, { backgroundColor: theme.groupedCanvas }]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={bannerHeight}
        style={styles.fill}>
        <OfflineBanner />
        <View ref={headerRef} collapsable={false} style={widthStyle}>
          <ScreenHeader
            {...header}
            // On a phone, a title between buttons needs the icon's width.
            icon={actions && !isTablet ? undefined : header.icon}
            actions={
              <>
                {actions}
                {isDesktop && primaryAction && (
                  <Button isCompact {...primaryAction} />
                )}
              </>
            }
          />
        </View>
        {Boolean(toolbar) && (
          <View style={[columnStyle, styles.toolbar]}>{toolbar}</View>
        )}
        <Column grows>
          {scrolls ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                columnStyle,
                styles.scrollContent,
                floatingAction && styles.floatingButtonInset,
              ]}>
              <FieldGroup>{children}</FieldGroup>
            </ScrollView>
          ) : (
            <Column grows style={widthStyle}>
              {children}
            </Column>
          )}
          {floatingAction && <FloatingButton {...floatingAction} />}
        </Column>
        {Boolean(footer) && (
          <View
            style={[
              styles.footer,
              { backgroundColor: theme.canvas, borderColor: theme.border },
            ]}>
            <Column gap="sm" style={columnStyle}>
              {footer}
            </Column>
          </View>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignSelf: 'center', width: '100%' },
  toolbar: { gap: spacing.xs, paddingBottom: spacing.xs },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  floatingButtonInset: { paddingBottom: FLOATING_BUTTON_INSET },
  footer: { paddingVertical: spacing.md, borderTopWidth: 1 },
});
