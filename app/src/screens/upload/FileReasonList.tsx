import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { useCardStyle } from '../../components/Card.tsx';
import { Column } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { useTheme } from '../../constants/theme.ts';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../constants/tokens.ts';
import type { FileReason } from '../../upload/queue/types.ts';

const INITIAL_NAME_COUNT = 5;
const NAME_COUNT_STEP = 200;

interface FileReasonListProps {
  /** A name is empty if it is unknown or withheld. */
  files: { name: string; reason: FileReason }[];
}

/** File names under the reason that they share. */
export function FileReasonList({ files }: FileReasonListProps): ReactNode {
  const { t } = useTranslation();
  const [nameCount, setNameCount] = useState(INITIAL_NAME_COUNT);
  const groups = [...new Set(files.map(({ reason }) => reason))].map(
    (reason) => ({
      reason,
      names: files
        .filter((file) => file.reason === reason && file.name)
        .map(({ name }) => name),
    }),
  );
  return (
    <Column gap="sm" align="flex-start" style={styles.list}>
      {groups.map(({ reason, names }) => (
        <Column key={reason} style={styles.group}>
          <Text variant="label">{t(`imaging.fileReasons.${reason}`)}</Text>
          {names.slice(0, nameCount).map((name, index) => (
            <Text key={index} selectable variant="caption">
              {name}
            </Text>
          ))}
        </Column>
      ))}
      {groups.some(({ names }) => names.length > nameCount) && (
        <Button
          isCompact
          variant="secondary"
          label={t('upload.showMore')}
          onPress={() => setNameCount(nameCount + NAME_COUNT_STEP)}
        />
      )}
    </Column>
  );
}

/** Collapsed at first: these files are no part of the study. */
export function SkippedFiles({
  files,
  count,
}: FileReasonListProps & { count: number }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const cardStyle = useCardStyle();
  const [isExpanded, setIsExpanded] = useState(false);
  if (count === 0) return null;
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <Column style={[cardStyle, styles.rounded]}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.toggle, styles.rounded]}>
        <Text variant="caption" color="secondary">
          {t('upload.skippedCount', { count })}
        </Text>
        <Chevron size={18} color={theme.text.muted} />
      </Touchable>
      {isExpanded && (
        <Column style={styles.content}>
          <FileReasonList files={files} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.xs },
  group: { alignSelf: 'stretch' },
  rounded: { borderRadius: radii.md },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
  },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
