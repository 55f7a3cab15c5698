import { tripSearchSchema } from '@resort-taxi/domain/contract/agent-trips.ts';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { TextField, type TextFieldProps } from '../../ui/text-field.tsx';
import { KeyCap } from '../parts/key-cap.tsx';
import { agentTripText } from './text.ts';

export function TripSearchField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  const text = useText(agentTripText);
  return (
    <TextField
      hideLabel
      role="searchbox"
      size="desktop"
      icon={Search}
      label={text.search}
      placeholder={text.search}
      trailing={<KeyCap label="/" color="muted" />}
      maxLength={tripSearchSchema.shape.q.unwrap().maxLength ?? undefined}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}
