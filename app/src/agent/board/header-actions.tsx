import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useText } from '../../text/language.tsx';
import { Button } from '../../ui/button.tsx';
import { useBreakpoints } from '../../ui/theme.ts';
import { KeyCap } from '../parts/key-cap.tsx';
import { TripSearchField } from '../trips/trip-search-field.tsx';
import { boardText } from './text.ts';

export function HeaderActions(): ReactNode {
  const text = useText(boardText);
  const router = useRouter();
  const { isWide, isDesktop } = useBreakpoints();
  const [input, setInput] = useState('');
  return (
    <>
      {isWide && (
        <View style={{ width: isDesktop ? 320 : 272 }}>
          <TripSearchField
            value={input}
            onChangeText={setInput}
            onSubmitEditing={() => router.push({ pathname: '/agent/trips', params: { q: input } })}
          />
        </View>
      )}
      <Button
        size="desktop"
        icon={Plus}
        label={text.newBooking}
        trailing={<KeyCap label="N" color="onAccent" />}
        onPress={() => router.push('/agent/bookings/new')}
      />
    </>
  );
}
