import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/IconButton.tsx';
import { Column, Row } from '../../../components/Layout.tsx';
import { Text } from '../../../components/Text.tsx';
import { spacing } from '../../../constants/tokens.ts';
import { CodeText } from './CodeText.tsx';
import { copyToClipboard } from '../../../utils/copyToClipboard.ts';

/** A row of a SettingsGroup, with a technical value and its copy button. */
export function CopyRow({
  label,
  caption,
  text,
}: {
  label: string;
  caption?: string;
  text: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row style={styles.row}>
      <Column grows gap="xs">
        <Text>{label}</Text>
        {caption !== undefined && (
          <Text variant="caption" color="secondary">
            {caption}
          </Text>
        )}
        <CodeText text={text} color="secondary" />
      </Column>
      <IconButton
        isPlain
        icon={Copy}
        color="accent"
        label={t('reception.copyValue', { label })}
        onPress={() => copyToClipboard(text)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
