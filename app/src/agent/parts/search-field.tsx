import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '../../ui/text-field.tsx';
import { KeyCap } from './key-cap.tsx';

/** The limit of every route that searches. */
const MAX_SEARCH_LENGTH = 100;

/** A page's search box, which the "/" key focuses. */
export function SearchField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      hideLabel
      role="searchbox"
      size="desktop"
      icon={Search}
      placeholder={props.label}
      trailing={<KeyCap label="/" color="muted" />}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}
