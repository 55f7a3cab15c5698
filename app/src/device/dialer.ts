import { Linking } from 'react-native';

/** Opens the phone's dialer. Resolves to false on a device that cannot place calls. */
export function openDialer(phoneNumber: string): Promise<boolean> {
  return Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`).then(
    () => true,
    () => false,
  );
}
