import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { spacing } from '../../constants/tokens.ts';
import { useGoBack } from '../../navigation/useGoBack.ts';
import { useFontScale, useIsNarrow } from '../../utils/useLayout.ts';
import { IconButton } from '../IconButton.tsx';
import { IconTile } from '../IconTile.tsx';
import { Column, Row } from '../Layout.tsx';
import { Text } from '../Text.tsx';
import { useScreenGutter } from './useScreenGutter.ts';

/** Below it, the actions move to a second line. */
const MIN_TITLE_WIDTH = 100;

/** True in a section that the tab bar or side rail shows: it has a large title and no back button. */
export const IsRootScreenContext = createContext(false);

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shown in a detail header. */
  icon?: LucideIcon;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  icon,
  actions,
}: ScreenHeaderProps): ReactNode {
  const isRoot = use(IsRootScreenContext);
  const gutter = useScreenGutter();
  const isNarrow = useIsNarrow();
  const minWidth = MIN_TITLE_WIDTH * Math.min(useFontScale(), 2);
  // The header doesn't scroll, so its text grows less than the content's.
  const textLimits = {
    numberOfLines: isNarrow ? 2 : 1,
    maxFontSizeMultiplier: 1.5,
  };
  return (
    <Row
      wraps={isNarrow}
      justify="flex-end"
      style={[
        styles.header,
        {
          paddingLeft: isRoot ? gutter : gutter - spacing.md,
          paddingRight: gutter,
        },
      ]}>
      {!isRoot && <BackButton />}
      {!isRoot && !isNarrow && icon && <IconTile icon={icon} size={32} />}
      <Column grows style={isNarrow && { minWidth }}>
        <Text
          role="heading"
          aria-level={1}
          {...Platform.select({ web: { tabIndex: -1 } })}
          variant={isRoot ? 'title' : 'heading'}
          {...textLimits}
          numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            variant={isRoot ? 'caption' : 'small'}
            color="secondary"
            {...textLimits}>
            {subtitle}
          </Text>
        )}
      </Column>
      <Row gap="xs">{actions}</Row>
    </Row>
  );
}

export function BackButton(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <IconButton
      isPlain
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={goBack}
    />
  );
}

const styles = StyleSheet.create({
  // A title of two lines and a subtitle fit in minHeight.
  header: { minHeight: 68, paddingVertical: spacing.xs },
});
