import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../services/api/ApiError.ts';
import type { QueryState } from '../../services/api/getVisibleData.ts';
import { FooterButton } from '../screen/FooterButton.tsx';
import { Screen } from '../screen/Screen.tsx';
import type { ScreenHeaderProps } from '../screen/ScreenHeader.tsx';
import { ErrorState } from '../states/ErrorState.tsx';
import { QueryContent } from '../states/QueryContent.tsx';
import { FormSkeleton } from '../states/Skeleton.tsx';

interface FormScreenProps extends ScreenHeaderProps {
  submitLabel?: string;
  isSubmitting: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

/** A form of readable width, with its button in the sticky footer. */
export function FormScreen({
  submitLabel,
  isSubmitting,
  onSubmit,
  ...props
}: FormScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      width="form"
      footer={
        <FooterButton
          label={submitLabel ?? t('common.save')}
          isBusy={isSubmitting}
          onPress={onSubmit}
        />
      }
      {...props}
    />
  );
}

/** Shown in place of a form until the query for its initial values has data. */
export function PendingFormScreen({
  query,
  isRecordMissing,
  ...header
}: ScreenHeaderProps & {
  query: QueryState<unknown>;
  /** The query has loaded a list that lacks the form's record. */
  isRecordMissing?: boolean;
}): ReactNode {
  return (
    <Screen width="form" {...header}>
      <QueryContent query={query} skeleton={<FormSkeleton fieldCount={6} />}>
        {() =>
          isRecordMissing && <ErrorState error={new ApiError('not_found')} />
        }
      </QueryContent>
    </Screen>
  );
}
