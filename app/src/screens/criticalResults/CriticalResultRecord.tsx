import { listResultEvents } from '@sagitta/core/criticalResults/listResultEvents.ts';
import type { CriticalResult } from '@sagitta/core/criticalResults/schemas.ts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.tsx';
import { Chip } from '../../components/Chip.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import { useTheme } from '../../constants/theme.ts';
import { spacing } from '../../constants/tokens.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { formatDateTime } from '../../utils/dateFormats.ts';
import { describeForeignZone } from '../../utils/zoneLabels.ts';

const EVENT_ICONS = {
  flagged: { Icon: Siren, tone: 'error' },
  escalated: { Icon: TriangleAlert, tone: 'warning' },
  app: { Icon: CircleCheck, tone: 'success' },
  phone: { Icon: Phone, tone: 'success' },
} as const;

export function ResultStatusChip({
  result,
}: {
  result: CriticalResult;
}): ReactNode {
  const { t } = useTranslation();
  return result.acknowledgedAt ? (
    <Chip
      tone="success"
      icon={CircleCheck}
      label={t('criticalResults.acknowledged')}
    />
  ) : (
    <Chip tone="error" icon={Clock} label={t('criticalResults.waiting')} />
  );
}

/** The finding, and who was told, when and how. */
export function CriticalResultRecord({
  result,
  timeZone,
}: {
  result: CriticalResult;
  timeZone: string;
}): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { kind, finding, reportVersion } = result;
  const title = t(`criticalResults.kinds.${kind}`);

  return (
    <Card
      role="group"
      aria-label={title}
      style={[
        styles.card,
        !result.acknowledgedAt && { borderColor: theme.fills.error },
      ]}>
      <Row wraps justify="space-between">
        <Text variant="overline" color="error">
          {title}
        </Text>
        <ResultStatusChip result={result} />
      </Row>
      <Text selectable variant="bodyStrong">
        {finding || t('criticalResults.changedInVersion', { reportVersion })}
      </Text>
      {listResultEvents(result).map(
        ({ kind: eventKind, at, name, recorderName }, index) => {
          const { Icon, tone } = EVENT_ICONS[eventKind];
          return (
            <Row key={index} align="flex-start">
              <Icon size={16} color={theme.text[tone]} style={styles.icon} />
              <Column grows>
                <Text variant="caption">
                  {t(`criticalResults.events.${eventKind}`, {
                    name,
                    recorderName,
                  })}
                </Text>
                <Text variant="small" color="secondary">
                  {joinLabels(
                    formatDateTime(at, timeZone),
                    describeForeignZone(timeZone, at),
                  )}
                </Text>
              </Column>
            </Row>
          );
        },
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  icon: { marginTop: 1 },
});
