import { StackActions, useNavigation } from '@react-navigation/native';
import type { AlertTarget } from '@sagitta/core/notifications/schemas.ts';
import { hashKey } from '@tanstack/react-query';
import i18next from 'i18next';
import { useEffect, type ReactNode } from 'react';
import {
  confirmDiscard,
  hasUnsavedChanges,
} from '../../components/forms/useUnsavedChangesGuard.ts';
import type { StackParamList } from '../../navigation/types.ts';
import { markNotificationsRead } from '../../services/notificationService.ts';
import {
  selectTenant,
  useOwnMembershipsQuery,
} from '../../services/tenantService.ts';
import { clearRequestedTarget, useAlertStore } from '../../store/alertStore.ts';
import { useMember } from '../../store/memberContext.ts';
import { useSessionStore } from '../../store/sessionStore.ts';
import { showInfoToast } from '../../utils/toasts.ts';
import { requestChat } from '../chat/chatRequests.ts';

async function switchTenant(tenantId: string): Promise<void> {
  if (hasUnsavedChanges() && !(await confirmDiscard())) clearRequestedTarget();
  else selectTenant(tenantId);
}

/** Switches to a tapped notification's tenant. It is mounted outside the tenant. */
export function AlertTenantSwitch(): ReactNode {
  const { tenantId, isLocked } = useSessionStore();
  const targetId = useAlertStore((state) => state.requestedTarget?.tenantId);
  const isMember = useOwnMembershipsQuery().data?.items.some(
    (membership) => membership.tenantId === targetId,
  );
  useEffect(() => {
    if (!targetId || targetId === tenantId || isLocked) return;
    if (isMember) void switchTenant(targetId);
    if (isMember === false) {
      clearRequestedTarget();
      showInfoToast(i18next.t('notifications.notAMember'));
    }
  }, [targetId, tenantId, isLocked, isMember]);
  return null;
}

function getTargetRoute({
  caseId,
  studyReviewId,
}: AlertTarget): [name: keyof StackParamList, params?: object] {
  if (caseId) return ['Case', { caseId }];
  return studyReviewId ? ['StudyReview', { studyReviewId }] : ['Reception'];
}

/** Opens a tapped notification's subject. It is mounted after the tenant's navigator. */
export function AlertCaseOpener(): ReactNode {
  const navigation = useNavigation();
  const { tenantId } = useMember();
  const isLocked = useSessionStore((session) => session.isLocked);
  const target = useAlertStore((state) => state.requestedTarget);
  useEffect(() => {
    if (target?.tenantId !== tenantId || isLocked) return;
    clearRequestedTarget();
    markNotificationsRead(tenantId, target.notificationId);
    const [name, params] = getTargetRoute(target);
    const route = navigation.getState()?.routes.at(-1);
    const isOpen = (screenName: keyof StackParamList): boolean =>
      hashKey([route?.name, route?.params]) === hashKey([screenName, params]);
    const chatCaseId = target.kind === 'message' && target.caseId;
    if (chatCaseId && isOpen('Chat')) return;
    // `navigate` would replace the case that the user is working on.
    if (!isOpen(name)) navigation.dispatch(StackActions.push(name, params));
    if (chatCaseId) requestChat(chatCaseId);
  }, [target, tenantId, isLocked, navigation]);
  return null;
}
