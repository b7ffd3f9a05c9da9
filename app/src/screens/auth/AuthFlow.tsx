import { useState, type ReactNode } from 'react';
import { useServerUrl } from '../../services/platform/serverUrl';
import { useBackButton } from '../../services/platform/useBackButton';
import { getPreviousStep, type AuthStep } from './authSteps.ts';
import { CodeScreen } from './CodeScreen.tsx';
import { RegisterScreen } from './RegisterScreen.tsx';
import { RequestResetScreen } from './RequestResetScreen.tsx';
import { ResetPasswordScreen } from './ResetPasswordScreen.tsx';
import { ServerScreen } from './ServerScreen.tsx';
import { SignInScreen } from './SignInScreen.tsx';
import { useInvitationLink } from './useInvitationLink.ts';

interface AuthFlowProps {
  /** The address of the user whose session has ended. */
  expiredEmail?: string;
}

/** The signed-out pages. They have no URLs, so the address keeps the page that was asked for. */
export function AuthFlow({ expiredEmail }: AuthFlowProps): ReactNode {
  const serverUrl = useServerUrl();
  const [step, setStep] = useState<AuthStep>({
    name: 'signIn',
    email: expiredEmail ?? '',
    notice: expiredEmail ? 'sessionEnded' : undefined,
  });
  useInvitationLink(expiredEmail ? undefined : setStep);

  const actions = {
    onStepChange: setStep,
    onBack: () => setStep(getPreviousStep),
  };
  useBackButton(step.name === 'signIn' ? undefined : actions.onBack, {
    allowsLockedSession: true,
  });
  if (serverUrl === null || step.name === 'server') {
    return <ServerScreen onBack={actions.onBack} />;
  }
  switch (step.name) {
    case 'signIn':
      return <SignInScreen key={step.email} step={step} {...actions} />;
    case 'register':
      return <RegisterScreen key={step.email} step={step} {...actions} />;
    case 'code':
      return <CodeScreen step={step} {...actions} />;
    case 'requestReset':
      return <RequestResetScreen step={step} {...actions} />;
    case 'resetPassword':
      return <ResetPasswordScreen step={step} {...actions} />;
  }
}
