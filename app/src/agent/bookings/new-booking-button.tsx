import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { HeaderButton } from '../parts/header-button.tsx';
import { KeyCap } from '../parts/key-cap.tsx';
import { bookingsText } from './text.ts';

export function NewBookingButton(): ReactNode {
  const text = useText(bookingsText);
  const router = useRouter();
  return (
    <HeaderButton
      icon={Plus}
      label={text.newBooking}
      trailing={<KeyCap label="N" color="onAccent" />}
      onPress={() => router.navigate('/agent/bookings/new')}
    />
  );
}
