import { StackActions, useNavigation } from '@react-navigation/native';
import type {
  ReviewResolution,
  StudyReview,
} from '@sagitta/core/reception/schemas.ts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash from 'lucide-react-native/icons/trash';
import UserSearch from 'lucide-react-native/icons/user-round-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/screen/Screen.tsx';
import { EmptyState } from '../../../components/states/EmptyState.tsx';
import { QueryContent } from '../../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../../components/states/Skeleton.tsx';
import type { ScreenProps } from '../../../navigation/types.ts';
import { isConnectionError } from '../../../services/api/ApiError.ts';
import { getVisibleData } from '../../../services/api/getVisibleData.ts';
import {
  useResolveStudyReviewMutation,
  useStudyReviewQuery,
} from '../../../services/receptionService.ts';
import { formatStudyName, joinLabels } from '../../../utils/caseLabels.ts';
import { showSuccessToast } from '../../../utils/toasts.ts';
import { formatFilePatientName } from './reviewLabels.ts';
import { WaitingReview } from './WaitingReview.tsx';

export function StudyReviewScreen({
  route,
  navigation,
}: ScreenProps<'StudyReview'>): ReactNode {
  const { t } = useTranslation();
  const id = route.params.studyReviewId;
  const reviewQuery = useStudyReviewQuery(id);
  const resolveMutation = useResolveStudyReviewMutation();
  const review = getVisibleData(reviewQuery);
  const header = {
    title: t('studyReview.detailTitle'),
    subtitle:
      review &&
      joinLabels(
        formatStudyName(review),
        formatFilePatientName(review.filePatient),
      ),
    icon: UserSearch,
  };

  async function resolveReview(body: ReviewResolution): Promise<void> {
    const { caseId } = await resolveMutation.mutateAsync({
      params: { id },
      body,
    });
    showSuccessToast(
      t(caseId ? 'studyReview.matched' : 'studyReview.discarded'),
    );
    if (caseId) navigation.dispatch(StackActions.replace('Case', { caseId }));
    else navigation.popTo('StudyReviews');
  }

  if (review?.status === 'waiting') {
    return (
      <WaitingReview
        key={id}
        {...header}
        review={review}
        isResolving={resolveMutation.isPending}
        onResolve={resolveReview}
      />
    );
  }
  const skeleton = <CardSkeletons count={4} minHeight={96} />;
  return (
    <Screen {...header}>
      <QueryContent query={reviewQuery} skeleton={skeleton}>
        {(closedReview) =>
          // The event of the user's own decision can arrive before its response.
          resolveMutation.isPending ? (
            skeleton
          ) : (
            <ClosedReview
              review={closedReview}
              isByColleague={
                !resolveMutation.isSuccess &&
                !isConnectionError(resolveMutation.error)
              }
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function ClosedReview({
  review: { status, caseId },
  isByColleague,
}: {
  review: StudyReview;
  isByColleague: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outcome = status === 'discarded' ? 'discarded' : 'matched';
  return (
    <EmptyState
      icon={outcome === 'discarded' ? Trash : CircleCheck}
      message={t(
        isByColleague
          ? `studyReview.${outcome}ByColleague`
          : `studyReview.${outcome}`,
      )}
      action={
        caseId
          ? {
              label: t('studyReview.openCase'),
              onPress: () =>
                navigation.dispatch(StackActions.replace('Case', { caseId })),
            }
          : {
              label: t('studyReview.openList'),
              onPress: () =>
                navigation.dispatch(StackActions.popTo('StudyReviews')),
            }
      }
    />
  );
}
