import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { AccountScreen } from '../../account/account-screen.tsx';
import { useText } from '../../text/language.tsx';
import { Switch } from '../../ui/switch.tsx';
import { shellText } from './text.ts';
import { areShortcutsEnabled, saveShortcutsEnabled } from './use-shortcuts.ts';

/** Speech input can trigger single-key shortcuts, so WCAG 2.1.4 requires a way to disable them. */
function ShortcutsSwitch(): ReactNode {
  const text = useText(shellText);
  const [isEnabled, setEnabled] = useState(areShortcutsEnabled);
  const handleChange = (value: boolean): void => {
    saveShortcutsEnabled(value);
    setEnabled(value);
  };
  return (
    <Switch
      label={text.shortcuts}
      hint={text.shortcutsHint}
      value={isEnabled}
      onChange={handleChange}
    />
  );
}

export function AgentAccountScreen(): ReactNode {
  return <AccountScreen extraPreferences={Platform.OS === 'web' && <ShortcutsSwitch />} />;
}
