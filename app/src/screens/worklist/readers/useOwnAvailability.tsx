import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnAvailabilityQuery } from '../../../services/allocationService.ts';
import { useMember, usePermission } from '../../../store/memberContext.ts';
import {
  formatAvailability,
  getAvailabilityIcon,
} from './availabilityLabels.ts';
import { AvailabilitySheet } from './AvailabilitySheet.tsx';

export interface OwnAvailability {
  label: string;
  icon: LucideIcon;
  openSheet: () => void;
  sheet: ReactNode;
}

/** Undefined while it loads, and for a member who doesn't read cases. */
export function useOwnAvailability(): OwnAvailability | undefined {
  const { t } = useTranslation();
  const { userId } = useMember();
  const isReader = usePermission('cases:claim');
  const availability = useOwnAvailabilityQuery(isReader).data;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!isReader || !availability) return undefined;
  return {
    label: formatAvailability(availability),
    icon: getAvailabilityIcon(availability),
    openSheet: () => setIsSheetOpen(true),
    sheet: isSheetOpen && (
      <AvailabilitySheet
        title={t('availability.title')}
        reader={{ ...availability, userId }}
        onDismiss={() => setIsSheetOpen(false)}
      />
    ),
  };
}
