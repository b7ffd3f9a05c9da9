import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BrandMark } from '../../components/BrandMark.tsx';
import { Column } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';

export function BrandHeader({ isCompact }: { isCompact?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column align="center" gap="xs">
      <BrandMark size={isCompact ? 56 : 99} />
      <Text
        allowFontScaling={false}
        style={[styles.wordmark, isCompact && styles.compactWordmark]}>
        {t('auth.wordmark')}
      </Text>
      {!isCompact && (
        <Text
          variant="overline"
          color="accent"
          align="center"
          style={styles.tagline}>
          {t('auth.tagline')}
        </Text>
      )}
    </Column>
  );
}

// The left padding balances the letter spacing after the last letter.
const styles = StyleSheet.create({
  wordmark: {
    fontSize: 40,
    lineHeight: 48,
    fontWeight: '300',
    letterSpacing: 12,
    paddingLeft: 12,
    textTransform: 'uppercase',
    // On a 320-wide phone it is wider than the column.
    marginHorizontal: -24,
  },
  compactWordmark: {
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: 6,
    paddingLeft: 6,
  },
  tagline: { fontSize: 10, letterSpacing: 3, paddingLeft: 3 },
});
