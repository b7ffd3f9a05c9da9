import type { NetInfoState } from '@react-native-community/netinfo';

export function isConnectionMetered({ details }: NetInfoState): boolean {
  return details?.isConnectionExpensive === true;
}
