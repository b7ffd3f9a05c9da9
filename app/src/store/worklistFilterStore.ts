import type { WorklistFilter } from '@sagitta/core/cases/schemas.ts';
import { create } from 'zustand';
import { subscribeToScopeChange } from './sessionStore.ts';

export const useWorklistFilterStore = create<WorklistFilter>()(() => ({}));

export function replaceWorklistFilter(filter: WorklistFilter): void {
  useWorklistFilterStore.setState(filter, true);
}

subscribeToScopeChange(() => replaceWorklistFilter({}));
