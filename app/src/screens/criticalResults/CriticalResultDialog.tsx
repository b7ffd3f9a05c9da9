import { canAcknowledgeResult } from '@sagitta/core/criticalResults/access.ts';
import type {
  CaseContact,
  CriticalResult,
} from '@sagitta/core/criticalResults/schemas.ts';
import { canSignCase } from '@sagitta/core/reports/access.ts';
import Check from 'lucide-react-native/icons/check';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Dialog } from '../../components/Dialog.tsx';
import { Row } from '../../components/Layout.tsx';
import { useCriticalResultMutation } from '../../services/criticalResultService.ts';
import { useMember } from '../../store/memberContext.ts';
import { showSuccessToast } from '../../utils/toasts.ts';
import { CaseContacts, CaseIdentity } from './CaseContacts.tsx';
import { CriticalResultRecord } from './CriticalResultRecord.tsx';

interface CriticalResultDialogProps {
  result: CriticalResult;
  caseContact: CaseContact;
  /** True while a tap may still be meant for what the dialog has covered. */
  ignoresInput?: boolean;
  onRecordCall: () => void;
  onOpenCase?: () => void;
  onDismiss: () => void;
}

export function CriticalResultDialog({
  result,
  caseContact,
  ignoresInput,
  onRecordCall,
  onOpenCase,
  onDismiss,
}: CriticalResultDialogProps): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const mutation = useCriticalResultMutation('acknowledgeCriticalResult');
  const secondaryProps = {
    isCompact: true,
    variant: 'secondary',
    disabled: ignoresInput,
    style: styles.button,
  } as const;
  return (
    <Dialog
      title={t(`criticalResults.kinds.${result.kind}`)}
      icon={Siren}
      iconTone="error"
      maxWidth={440}
      onDismiss={() => ignoresInput || onDismiss()}>
      <CaseIdentity caseContact={caseContact} />
      <CriticalResultRecord
        result={result}
        timeZone={caseContact.locationTimezone}
      />
      <CaseContacts caseContact={caseContact} />
      {!result.acknowledgedAt && canAcknowledgeResult(result, member) && (
        <Button
          icon={Check}
          label={t('criticalResults.acknowledge')}
          disabled={ignoresInput}
          isBusy={mutation.isPending}
          onPress={() =>
            mutation.mutate(
              { params: { id: result.id } },
              {
                onSuccess: () =>
                  showSuccessToast(t('criticalResults.acknowledgedToast')),
              },
            )
          }
        />
      )}
      <Row wraps>
        {(member.role !== 'radiologist' ||
          canSignCase(caseContact, member)) && (
          <Button
            {...secondaryProps}
            label={t('criticalResults.recordCall')}
            onPress={onRecordCall}
          />
        )}
        {onOpenCase && (
          <Button
            {...secondaryProps}
            label={t('criticalResults.openCase')}
            onPress={onOpenCase}
          />
        )}
      </Row>
    </Dialog>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
