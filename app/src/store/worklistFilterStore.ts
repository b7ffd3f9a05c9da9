import AsyncStorage from '@react-native-async-storage/async-storage';
import type { WorklistFilter } from '@sagitta/core/cases/schemas.ts';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';
import { subscribeToScopeChange, useSessionStore } from './sessionStore.ts';

interface FilterState {
  /** Patient data, so it is never persisted. */
  query?: string;
  filtersByScope: Record<string, Omit<WorklistFilter, 'query'>>;
}

const useFilterStore = create<FilterState>()(
  persist((): FilterState => ({ filtersByScope: {} }), {
    name: 'sagitta.worklistFilters',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ filtersByScope }) => ({ filtersByScope }),
  }),
);

function getScopeKey(): string {
  const { profile, tenantId } = useSessionStore.getState();
  return `${profile?.userId}:${tenantId}`;
}

function selectFilter({ filtersByScope, query }: FilterState): WorklistFilter {
  return { ...filtersByScope[getScopeKey()], query };
}

/** The filter of the current user in the current tenant. */
export function useWorklistFilter(): WorklistFilter {
  return useFilterStore(useShallow(selectFilter));
}

export function replaceWorklistFilter({
  query,
  ...filter
}: WorklistFilter): void {
  useFilterStore.setState(({ filtersByScope }) => ({
    query,
    filtersByScope: { ...filtersByScope, [getScopeKey()]: filter },
  }));
}

export function updateWorklistFilter(changes: WorklistFilter): void {
  replaceWorklistFilter({
    ...selectFilter(useFilterStore.getState()),
    ...changes,
  });
}

subscribeToScopeChange(() => {
  // A write before hydration would overwrite the stored filters.
  if (useFilterStore.persist.hasHydrated())
    useFilterStore.setState({ query: undefined });
});
