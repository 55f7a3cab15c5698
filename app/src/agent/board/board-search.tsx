import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { SearchField } from '../parts/search-field.tsx';
import { agentTripText } from '../trips/text.ts';

/** Enter opens the trip search with the typed text. */
export function BoardSearch(): ReactNode {
  const text = useText(agentTripText);
  const router = useRouter();
  const [input, setInput] = useState('');
  return (
    <SearchField
      label={text.search}
      value={input}
      onChangeText={setInput}
      onSubmitEditing={() => router.push({ pathname: '/agent/trips', params: { q: input } })}
    />
  );
}
