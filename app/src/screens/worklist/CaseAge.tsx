import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import { isCaseOpen } from '@sagitta/core/cases/status.ts';
import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Row } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import { useTheme } from '../../constants/theme.ts';
import { formatDate, formatDuration } from '../../utils/dateFormats.ts';
import { useCurrentTime } from '../../utils/useCurrentTime.ts';

/** The time since the upload, or its date once the case is closed. */
export function CaseAge({
  caseSummary,
}: {
  caseSummary: CaseSummary;
}): ReactNode {
  const theme = useTheme();
  const currentTime = useCurrentTime();
  const { status, uploadedAt, locationTimezone } = caseSummary;
  if (!uploadedAt) return null;
  return (
    <Row gap="xs">
      <Clock size={13} color={theme.text.muted} />
      <Text variant="caption" color="secondary" numberOfLines={1}>
        {isCaseOpen(status)
          ? formatDuration((currentTime - Date.parse(uploadedAt)) / MINUTE_MS)
          : formatDate(uploadedAt, locationTimezone)}
      </Text>
    </Row>
  );
}
