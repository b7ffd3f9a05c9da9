import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout.tsx';
import { formatTimeFrom } from './appointmentLabels.ts';

interface OverlapNoticeProps {
  title?: string;
  /** The start that was refused. */
  start: string;
  nextFreeStart: string;
  timeZone: string;
  onAccept: () => void;
}

export function OverlapNotice({
  title,
  start,
  nextFreeStart,
  timeZone,
  onAccept,
}: OverlapNoticeProps): ReactNode {
  const { t } = useTranslation();
  const time = formatTimeFrom(start, nextFreeStart, timeZone);
  return (
    <Callout
      tone="warning"
      title={title}
      message={t('appointments.nextFree', { time })}
      actions={[
        { label: t('appointments.bookInstead', { time }), onPress: onAccept },
      ]}
    />
  );
}
