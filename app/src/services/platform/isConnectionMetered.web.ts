import {
  NetInfoStateType,
  type NetInfoState,
} from '@react-native-community/netinfo';
import { hasDesktopMemory } from './frameDecoding';

export function isConnectionMetered({ type }: NetInfoState): boolean {
  const { connection } = navigator as { connection?: { saveData: boolean } };
  // Safari and Firefox don't describe the connection, and a touch device may be on mobile data.
  if (!connection) return !hasDesktopMemory;
  return connection.saveData || type === NetInfoStateType.cellular;
}
