import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

interface AttemptIds {
  /** The same id for a retry, and a new one for edited values. */
  getAttemptId: (values: unknown) => string;
  /** Makes the same values a new record. */
  resetAttempt: () => void;
}

/** Ids for creating a record that can't be edited afterwards. */
export function useAttemptId(): AttemptIds {
  const attemptRef = useRef<{ valuesKey: string; id: string }>(null);
  return {
    getAttemptId(values) {
      const valuesKey = JSON.stringify(values);
      if (attemptRef.current?.valuesKey !== valuesKey) {
        attemptRef.current = { valuesKey, id: randomUUID() };
      }
      return attemptRef.current.id;
    },
    resetAttempt: () => (attemptRef.current = null),
  };
}
