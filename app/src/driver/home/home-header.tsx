import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useRead } from '../../sync/use-read.ts';
import { useText } from '../../text/language.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Logo } from '../../ui/logo.tsx';
import { FloatingPill } from '../../ui/pill.tsx';
import { Text } from '../../ui/text.tsx';
import { homeText } from './text.ts';

export function HomeHeader(): ReactNode {
  const text = useText(homeText);
  const status = useRead(driverRoutes.status, {}).data;
  return (
    <>
      <Logo floating />
      {status && (
        <FloatingPill style={{ flexShrink: 0 }}>
          {status.verification === 'verified' && <Icon icon={BadgeCheck} color="ok" size={20} />}
          <Text variant="secondary" weight={700}>
            {text.cab(status.vehicle.cabNumber)}
          </Text>
        </FloatingPill>
      )}
    </>
  );
}
