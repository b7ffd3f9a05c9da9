import { PRIORITIES, type Priority } from './schemas.ts';

export function getHighestPriority(priorities: Priority[]): Priority {
  return (
    PRIORITIES.find((priority) => priorities.includes(priority)) ?? 'routine'
  );
}
