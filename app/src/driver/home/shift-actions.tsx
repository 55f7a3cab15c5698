import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { useRouter } from 'expo-router';
import Coffee from 'lucide-react-native/icons/coffee';
import Hand from 'lucide-react-native/icons/hand';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useBriefWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { FieldError } from '../../ui/text-field.tsx';
import { hailText } from '../hail/text.ts';
import { homeText } from './text.ts';

export function ShiftActions({ isOnBreak }: { isOnBreak: boolean }): ReactNode {
  const text = useText(homeText);
  const { title: hailLabel } = useText(hailText);
  const router = useRouter();
  const setStatus = useBriefWrite(driverRoutes.setStatus);
  return (
    <>
      <Row wrap>
        <Button
          label={hailLabel}
          icon={Hand}
          variant="secondary"
          size="driver"
          style={{ flexGrow: 1 }}
          onPress={() => router.navigate('/hail')}
        />
        <Button
          label={isOnBreak ? text.endBreak : text.startBreak}
          icon={isOnBreak ? Play : Coffee}
          variant={isOnBreak ? 'primary' : 'secondary'}
          size="driver"
          style={{ flexGrow: 1 }}
          busy={setStatus.isPending}
          onPress={() => setStatus.mutate({ body: { online: true, onBreak: !isOnBreak } })}
        />
      </Row>
      <FieldError message={setStatus.error?.message} />
    </>
  );
}
