import { useEffect } from 'react';
import { create } from 'zustand';
import { subscribeToScopeChange } from '../../../store/sessionStore.ts';
import type { TemplateChoice } from './useTemplateChoices.ts';

const useRequestStore = create<{ caseId?: string; templateId?: string }>()(
  () => ({}),
);

function clearRequest(): void {
  useRequestStore.setState({}, true);
}

subscribeToScopeChange(clearRequest);

/** Selects a template from outside the report, at once or when the case's draft opens. */
export function requestTemplate(caseId: string, templateId: string): void {
  useRequestStore.setState({ caseId, templateId });
}

export function useTemplateRequest(
  caseId: string,
  choices: TemplateChoice[],
  onSelect: (choice: TemplateChoice) => void,
): void {
  const request = useRequestStore();
  const choice =
    request.caseId === caseId &&
    choices.find(({ templateId }) => templateId === request.templateId);
  useEffect(() => {
    if (!choice || useRequestStore.getState() !== request) return;
    clearRequest();
    onSelect(choice);
  }, [choice, request, onSelect]);
}
