import { useNavigation } from '@react-navigation/native';
import type { Reader } from '@sagitta/core/allocation/schemas.ts';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/screen/Screen.tsx';
import { AvailabilitySheet } from './AvailabilitySheet.tsx';
import { CoverageWarning } from './CoverageWarning.tsx';
import { ReaderList } from './ReaderList.tsx';
import { useReaderColumns } from './useReaderColumns.tsx';

export function ReadersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [reader, setReader] = useState<Reader>();
  const columns = useReaderColumns();
  return (
    <Screen title={t('readers.title')} icon={UserCheck}>
      <CoverageWarning />
      <ReaderList
        columns={columns}
        emptyAction={{
          label: t('admin.invitation.invite'),
          onPress: () => navigation.navigate('InvitationForm'),
        }}
        onSelect={setReader}
      />
      {reader && (
        <AvailabilitySheet
          title={reader.displayName}
          reader={reader}
          onDismiss={() => setReader(undefined)}
        />
      )}
    </Screen>
  );
}
