import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Column } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import { MIN_TOUCH_SIZE } from '../../constants/tokens.ts';
import { resendCode } from '../../services/authService.ts';
import { useCurrentTime } from '../../utils/useCurrentTime.ts';
import { ErrorCallout } from './ErrorCallout.tsx';

/** Gives the previous e-mail time to arrive, because a new code replaces it. */
const RESEND_DELAY_SECONDS = 30;

interface ChallengeActionsProps {
  challengeId: string;
  onResent: () => void;
  onBack: () => void;
}

/** The resend countdown and the way back, below a code's form. */
export function ChallengeActions({
  challengeId,
  onResent,
  onBack,
}: ChallengeActionsProps): ReactNode {
  const { t } = useTranslation();
  const currentTime = useCurrentTime(1000);
  const [sendTime, setSendTime] = useState(currentTime);
  const resending = useMutation({
    mutationFn: () => resendCode(challengeId),
    onSuccess() {
      setSendTime(currentTime);
      onResent();
    },
  });
  const seconds =
    RESEND_DELAY_SECONDS - Math.round((currentTime - sendTime) / 1000);

  return (
    <Column>
      <ErrorCallout error={resending.error} />
      {resending.isSuccess && (
        <Text role="status" variant="caption" color="success" align="center">
          {t('auth.code.resent')}
        </Text>
      )}
      {seconds > 0 ? (
        <Column justify="center" style={styles.countdown}>
          <Text color="secondary" align="center">
            {t('auth.code.resendIn', { seconds })}
          </Text>
        </Column>
      ) : (
        <Button
          isCompact
          variant="text"
          label={t('auth.code.resend')}
          isBusy={resending.isPending}
          onPress={() => resending.mutate()}
        />
      )}
      <Button
        isCompact
        variant="text"
        label={t('common.back')}
        onPress={onBack}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ countdown: { minHeight: MIN_TOUCH_SIZE } });
