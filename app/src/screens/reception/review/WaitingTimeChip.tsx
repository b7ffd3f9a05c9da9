import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip.tsx';
import { formatDuration } from '../../../utils/dateFormats.ts';
import { useCurrentTime } from '../../../utils/useCurrentTime.ts';

export function WaitingTimeChip({
  createdAt,
}: {
  createdAt: string;
}): ReactNode {
  const { t } = useTranslation();
  const duration = formatDuration(
    (useCurrentTime() - Date.parse(createdAt)) / MINUTE_MS,
  );
  return (
    <Chip icon={Clock} label={t('studyReview.waitingFor', { duration })} />
  );
}
