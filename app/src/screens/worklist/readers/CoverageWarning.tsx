import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow.tsx';
import { useCoverageQuery } from '../../../services/allocationService.ts';

/** Names the locations that have no reader on duty. For admins only. */
export function CoverageWarning({
  onPress,
}: {
  onPress?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const locations = useCoverageQuery().data?.uncoveredLocations ?? [];
  if (locations.length === 0) return null;
  return (
    <ListRow
      showsFullText
      icon={TriangleAlert}
      iconTone="warning"
      title={t('readers.uncovered')}
      caption={locations.map(({ name }) => name).join(', ')}
      onPress={onPress}
    />
  );
}
