import { useNavigation } from '@react-navigation/native';
import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import { isCaseOpen } from '@sagitta/core/cases/status.ts';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import {
  CaseStatusChip,
  PriorityChip,
} from '../../components/cases/CaseChips.tsx';
import { ChipRow } from '../../components/Chip.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Section } from '../../components/Section.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../components/states/Skeleton.tsx';
import { Text } from '../../components/Text.tsx';
import { useVisitCasesQuery } from '../../services/visitService.ts';
import { usePermission } from '../../store/memberContext.ts';
import { formatStudyName } from '../../utils/caseLabels.ts';

function OrderRow({ order }: { order: CaseSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = usePermission('cases:write');
  const params = { caseId: order.id };
  return (
    <>
      <ListRow
        title={formatStudyName(order)}
        caption={order.accessionNumber}
        onPress={() => navigation.navigate('Case', params)}
        action={
          canWrite &&
          isCaseOpen(order.status) && (
            <IconButton
              isPlain
              icon={Pencil}
              label={t('orders.edit')}
              onPress={() => navigation.navigate('OrderForm', params)}
            />
          )
        }>
        <ChipRow>
          <PriorityChip priority={order.priority} />
          <CaseStatusChip caseState={order} />
        </ChipRow>
      </ListRow>
      {canWrite && order.status === 'uploading' && (
        <Button
          isCompact
          icon={Upload}
          label={t('orders.upload')}
          onPress={() => navigation.navigate('Upload', params)}
        />
      )}
    </>
  );
}

/** The studies ordered from a visit, each with its next step. */
export function VisitStudies({ visitId }: { visitId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = usePermission('cases:write');
  const casesQuery = useVisitCasesQuery(visitId);
  return (
    <Section title={t('visits.studies')}>
      <QueryContent query={casesQuery} skeleton={<CardSkeletons count={1} />}>
        {({ items }) => (
          <>
            {items.map((order) => (
              <OrderRow key={order.id} order={order} />
            ))}
            {canWrite ? (
              <Button
                isCompact
                variant={items.length > 0 ? 'secondary' : 'primary'}
                icon={Plus}
                label={t(
                  items.length > 0 ? 'orders.orderAnother' : 'orders.order',
                )}
                onPress={() => navigation.navigate('OrderForm', { visitId })}
              />
            ) : (
              items.length === 0 && (
                <Text color="secondary">{t('visits.noStudies')}</Text>
              )
            )}
          </>
        )}
      </QueryContent>
    </Section>
  );
}
