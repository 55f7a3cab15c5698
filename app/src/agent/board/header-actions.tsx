import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useText } from '../../text/language.tsx';
import { useBreakpoints } from '../../ui/theme.ts';
import { NewBookingButton } from '../bookings/new-booking-button.tsx';
import { SearchField } from '../parts/search-field.tsx';
import { agentTripText } from '../trips/text.ts';

export function HeaderActions(): ReactNode {
  const text = useText(agentTripText);
  const router = useRouter();
  const { isWide, isDesktop } = useBreakpoints();
  const [input, setInput] = useState('');
  return (
    <>
      {isWide && (
        <View style={{ width: isDesktop ? 320 : 272 }}>
          <SearchField
            label={text.search}
            value={input}
            onChangeText={setInput}
            onSubmitEditing={() => router.push({ pathname: '/agent/trips', params: { q: input } })}
          />
        </View>
      )}
      <NewBookingButton />
    </>
  );
}
