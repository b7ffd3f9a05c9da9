import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/tokens.ts';
import { IconButton } from '../IconButton.tsx';
import { IconTile } from '../IconTile.tsx';
import { Column, Row } from '../Layout.tsx';
import { Text } from '../Text.tsx';
import { useScreenGutter } from './useScreenGutter.ts';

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
  return (
    <Row
      style={[
        styles.header,
        {
          paddingLeft: isRoot ? gutter : gutter - spacing.md,
          paddingRight: gutter,
        },
      ]}>
      {!isRoot && <BackButton />}
      {!isRoot && icon && <IconTile icon={icon} size={32} />}
      <Column grows>
        <Text
          role="heading"
          aria-level={1}
          variant={isRoot ? 'title' : 'heading'}
          numberOfLines={1}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            variant={isRoot ? 'caption' : 'small'}
            color="secondary"
            numberOfLines={1}>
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
  const navigation = useNavigation();
  return (
    <IconButton
      isPlain
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={() =>
        navigation.canGoBack()
          ? navigation.goBack()
          : navigation.navigate('Sections', { screen: 'Dashboard' })
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, paddingVertical: spacing.sm },
});
