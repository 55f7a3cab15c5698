import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import type { ReactNode } from 'react';
import { useMe } from '../sync/use-session.ts';
import { useQueuedWrite } from '../sync/use-write.ts';
import { useText } from '../text/language.tsx';
import { Switch } from '../ui/switch.tsx';
import { boardingText } from './boarding-text.ts';

export function BoardingCodeSwitch(): ReactNode {
  const text = useText(boardingText);
  const me = useMe();
  const updateMe = useQueuedWrite(accountRoutes.updateMe);
  return (
    <Switch
      label={text.title}
      hint={text.settingHint}
      value={me.wantsBoardingCode}
      onChange={(wantsBoardingCode) => updateMe.mutate({ body: { wantsBoardingCode } })}
    />
  );
}
