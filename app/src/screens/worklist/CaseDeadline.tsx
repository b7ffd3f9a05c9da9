import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import { isCaseOpen } from '@sagitta/core/cases/status.ts';
import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import { useTheme } from '../../constants/theme.ts';
import { formatDuration } from '../../utils/dateFormats.ts';
import { useCurrentTime } from '../../utils/useCurrentTime.ts';

/** The remaining fraction of the target below which the deadline turns amber. */
const WARNING_FRACTION = 1 / 3;

/** The time left to an open case's deadline, or past it. */
export function CaseDeadline({
  caseSummary,
}: {
  caseSummary: CaseSummary;
}): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const currentTime = useCurrentTime();
  const { status, uploadedAt, dueAt } = caseSummary;
  if (!dueAt || !uploadedAt || !isCaseOpen(status)) return null;

  const targetMs = Date.parse(dueAt) - Date.parse(uploadedAt);
  // The device's clock may be behind the server's.
  const remainingMs = Math.min(Date.parse(dueAt) - currentTime, targetMs);
  const isOverdue = remainingMs < 0;
  const isNear = remainingMs < targetMs * WARNING_FRACTION;
  const color = isOverdue ? 'error' : isNear ? 'warning' : 'secondary';
  const duration = formatDuration(Math.ceil(Math.abs(remainingMs) / MINUTE_MS));
  return (
    <Row gap="xs" style={styles.deadline}>
      <Hourglass size={13} color={theme.text[color]} />
      <Text variant={isNear ? 'label' : 'caption'} color={color}>
        {t(isOverdue ? 'worklist.timeOverdue' : 'worklist.timeLeft', {
          duration,
        })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ deadline: { maxWidth: '100%' } });
