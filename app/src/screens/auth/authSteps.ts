interface SignInStep {
  name: 'signIn';
  email: string;
  notice?: 'sessionEnded' | 'passwordReset';
}

interface RegisterStep {
  name: 'register';
  email: string;
  displayName?: string;
}

interface RequestResetStep {
  name: 'requestReset';
  email: string;
}

interface ServerStep {
  name: 'server';
  email: string;
}

type FormStep = SignInStep | RegisterStep | RequestResetStep;

interface ChallengeStep<Name> {
  name: Name;
  challengeId: string;
  /** The form that asked for the code, with what was typed except the password. */
  origin: FormStep;
}

export type AuthStep =
  | FormStep
  | ServerStep
  | ChallengeStep<'code'>
  | ChallengeStep<'resetPassword'>;

export interface StepProps<Name extends AuthStep['name']> {
  step: Extract<AuthStep, { name: Name }>;
  onStepChange: (step: AuthStep) => void;
  onBack: () => void;
}

export function getPreviousStep(step: AuthStep): AuthStep {
  return 'origin' in step ? step.origin : { name: 'signIn', email: step.email };
}
