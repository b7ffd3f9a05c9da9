import type { CaseContact } from '@sagitta/core/criticalResults/schemas.ts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCardStyle } from '../../components/Card.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { useTheme } from '../../constants/theme.ts';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../constants/tokens.ts';
import { useCriticalResults } from '../../services/criticalResultService.ts';
import { CriticalResultDialog } from './CriticalResultDialog.tsx';
import { ResultStatusChip } from './CriticalResultRecord.tsx';
import { PhoneCallDialog } from './PhoneCallDialog.tsx';

/** One row per critical result of the case, with its live status. */
export function CaseCriticalResults({
  caseDetail,
  isInPanel,
}: {
  caseDetail: CaseContact;
  isInPanel?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const cardStyle = useCardStyle();
  const results = useCriticalResults(caseDetail.id);
  const [openId, setOpenId] = useState<string>();
  const [isRecordingCall, setIsRecordingCall] = useState(false);
  const openResult = results.find(({ id }) => id === openId);
  if (results.length === 0) return null;

  return (
    <Column gap="xs" style={isInPanel && styles.inPanel}>
      {results.map((result) => (
        <Touchable
          key={result.id}
          style={[
            cardStyle,
            styles.row,
            !result.acknowledgedAt && { borderColor: theme.fills.error },
          ]}
          onPress={() => setOpenId(result.id)}>
          <Siren size={18} color={theme.text.error} />
          <Row grows wraps justify="space-between">
            <Text variant="label">
              {t(`criticalResults.kinds.${result.kind}`)}
            </Text>
            <ResultStatusChip result={result} />
          </Row>
          <ChevronRight size={18} color={theme.text.muted} />
        </Touchable>
      ))}
      {openResult &&
        (isRecordingCall ? (
          <PhoneCallDialog
            resultId={openResult.id}
            caseContact={caseDetail}
            onDismiss={() => setIsRecordingCall(false)}
          />
        ) : (
          <CriticalResultDialog
            result={openResult}
            caseContact={caseDetail}
            onRecordCall={() => setIsRecordingCall(true)}
            onDismiss={() => setOpenId(undefined)}
          />
        ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  inPanel: { marginTop: spacing.sm, marginHorizontal: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
});
