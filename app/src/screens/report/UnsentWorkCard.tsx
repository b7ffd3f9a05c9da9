import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { confirmDiscard } from '../../components/forms/useUnsavedChangesGuard.ts';
import { Column, Row } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import { copyToClipboard } from '../../utils/copyToClipboard.ts';
import { showErrorToast } from '../../utils/toasts.ts';

interface UnsentWorkCardProps {
  title?: string;
  caption?: string;
  /** Plain text, for the Copy button. */
  text?: string;
  onDiscard: () => Promise<void> | void;
  children: ReactNode;
}

/** Work that exists only on this device. */
export function UnsentWorkCard({
  title,
  caption,
  text,
  onDiscard,
  children,
}: UnsentWorkCardProps): ReactNode {
  const { t } = useTranslation();

  async function discardWork(): Promise<void> {
    if (await confirmDiscard()) await onDiscard();
  }

  return (
    <Card role="region" aria-label={title ?? t('report.unsent.title')}>
      {title !== undefined && (
        <Column>
          <Text variant="bodyStrong">{title}</Text>
          {caption !== undefined && (
            <Text variant="caption" color="secondary">
              {caption}
            </Text>
          )}
        </Column>
      )}
      {children}
      <Row>
        {text !== undefined && (
          <Button
            isCompact
            variant="secondary"
            icon={Copy}
            label={t('common.copy')}
            style={styles.button}
            onPress={() => copyToClipboard(text)}
          />
        )}
        <Button
          isCompact
          variant="secondary"
          icon={Trash}
          label={t('unsavedChanges.discard')}
          style={styles.button}
          onPress={() => void discardWork().catch(showErrorToast)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
