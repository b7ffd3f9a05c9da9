import type { Draft } from '@sagitta/core/reports/schemas.ts';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.tsx';
import { Dialog } from '../../../components/Dialog.tsx';
import { Column, Row } from '../../../components/Layout.tsx';
import { SelectionCard } from '../../../components/SelectionCard.tsx';
import { Text } from '../../../components/Text.tsx';
import { useTheme } from '../../../constants/theme.ts';
import { formatDateTime } from '../../../utils/dateFormats.ts';
import { useIsDesktop } from '../../../utils/useLayout.ts';
import type { DraftSession } from '../drafts/DraftSession.ts';
import { compareDrafts } from './compareDrafts.ts';

const VERSIONS = ['local', 'server'] as const;

interface DraftConflictDialogProps {
  session: DraftSession;
  serverDraft: Draft;
}

/** Nothing is preselected: the dialog can open in mid-sentence, and the next key must not choose. */
export function DraftConflictDialog({
  session,
  serverDraft,
}: DraftConflictDialogProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const isDesktop = useIsDesktop();
  const [choice, setChoice] = useState<(typeof VERSIONS)[number]>();
  const [segments] = useState(() =>
    compareDrafts(session.getContent().bodyHtml, serverDraft.bodyHtml),
  );
  const Group = isDesktop ? Row : Column;
  return (
    <Dialog
      title={t('report.conflict.title')}
      icon={GitCompareArrows}
      iconTone="warning"
      maxWidth={860}>
      <Text color="secondary">{t('report.conflict.message')}</Text>
      <Group
        role="radiogroup"
        gap="md"
        align={isDesktop ? 'flex-start' : undefined}>
        {VERSIONS.map((version) => (
          <Column key={version} grows={isDesktop}>
            <SelectionCard
              title={t(`report.conflict.${version}`)}
              caption={
                version === 'server'
                  ? formatDateTime(serverDraft.updatedAt)
                  : t('report.conflict.notSent')
              }
              isSelected={choice === version}
              onPress={() => setChoice(version)}>
              <Text>
                {segments[version].map(({ text, isDifferent }, index) => (
                  <Text
                    key={index}
                    variant={isDifferent ? 'bodyStrong' : 'body'}
                    color={isDifferent ? 'warning' : 'secondary'}
                    style={
                      isDifferent && { backgroundColor: theme.tints.warning }
                    }>
                    {text}
                  </Text>
                ))}
              </Text>
            </SelectionCard>
          </Column>
        ))}
      </Group>
      <Button
        isCompact
        label={t('report.conflict.keep')}
        disabled={!choice}
        onPress={() => choice && void session.resolveConflict(choice)}
      />
    </Dialog>
  );
}
