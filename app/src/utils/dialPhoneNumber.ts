import { Linking } from 'react-native';
import { showErrorToast } from './toasts.ts';

export function dialPhoneNumber(phoneNumber: string): void {
  Linking.openURL(`tel:${phoneNumber}`).catch(showErrorToast);
}
