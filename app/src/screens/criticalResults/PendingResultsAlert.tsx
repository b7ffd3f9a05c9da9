import { useNavigation } from '@react-navigation/native';
import type { PendingResult } from '@sagitta/core/criticalResults/schemas.ts';
import Siren from 'lucide-react-native/icons/siren';
import {
  useEffect,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AppBanner } from '../../components/AppBanner.tsx';
import { usePendingResults } from '../../services/criticalResultService.ts';
import { subscribeToUnlock } from '../../store/sessionStore.ts';
import {
  formatPatientReference,
  formatStudyName,
  joinLabels,
} from '../../utils/caseLabels.ts';
import { CriticalResultDialog } from './CriticalResultDialog.tsx';
import { PhoneCallDialog } from './PhoneCallDialog.tsx';

/** Keeps a tap in progress, or the second of a double tap, from acknowledging a result unread. */
const INPUT_DELAY_MS = 700;

/** A closed dialog opens again when its result escalates. */
function getAlertKey({ id, escalatedAt }: PendingResult): string {
  return `${id} ${escalatedAt}`;
}

/** Opens a dialog for each result that awaits the member. Closing it leaves a banner until someone acknowledges. */
export function PendingResultsAlert(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const results = usePendingResults();
  const [closedKeys, setClosedKeys] = useState<string[]>([]);
  // A copy, so that a colleague's acknowledgement doesn't close a half-filled form.
  const [calledResult, setCalledResult] = useState<PendingResult>();
  useEffect(() => subscribeToUnlock(() => setClosedKeys([])), []);
  const [oldest] = results;
  const shown = results.find(
    (result) => !closedKeys.includes(getAlertKey(result)),
  );

  return (
    <>
      {oldest && (
        <AppBanner
          tone="error"
          icon={Siren}
          title={t('criticalResults.pendingCount', { count: results.length })}
          caption={joinLabels(
            formatPatientReference(oldest.caseContact.patient),
            formatStudyName(oldest.caseContact),
          )}
          onPress={() => setClosedKeys([])}
        />
      )}
      {calledResult && (
        <PhoneCallDialog
          resultId={calledResult.id}
          caseContact={calledResult.caseContact}
          onDismiss={() => setCalledResult(undefined)}
        />
      )}
      {shown && !calledResult && (
        <AlertDialog
          key={shown.id}
          result={shown}
          caseContact={shown.caseContact}
          onRecordCall={() => setCalledResult(shown)}
          onOpenCase={() => {
            setClosedKeys(results.map(getAlertKey));
            navigation.navigate('Case', { caseId: shown.caseId });
          }}
          onDismiss={() => setClosedKeys([...closedKeys, getAlertKey(shown)])}
        />
      )}
    </>
  );
}

function AlertDialog(
  props: ComponentProps<typeof CriticalResultDialog>,
): ReactNode {
  const [ignoresInput, setIgnoresInput] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIgnoresInput(false), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return <CriticalResultDialog {...props} ignoresInput={ignoresInput} />;
}
