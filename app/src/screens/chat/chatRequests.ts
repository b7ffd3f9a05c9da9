import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';

const useRequestStore = create<{ caseId: string | null }>()(() => ({
  caseId: null,
}));

/** Opens a case's chat as soon as its Case screen is in front and has loaded. */
export function requestChat(caseId: string): void {
  useRequestStore.setState({ caseId });
}

export function useChatRequest(caseId: string, onOpen: () => void): void {
  const isFocused = useIsFocused();
  const isRequested = useRequestStore((request) => request.caseId === caseId);
  useEffect(() => {
    if (!isRequested || !isFocused) return;
    useRequestStore.setState({ caseId: null });
    onOpen();
  }, [isRequested, isFocused, onOpen]);
}
