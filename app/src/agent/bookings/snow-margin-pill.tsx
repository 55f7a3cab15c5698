import { bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import { MINUTE, townInstant } from '@resort-taxi/domain/time.ts';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactNode } from 'react';
import { useRead } from '../../sync/use-read.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { Row } from '../../ui/layout.tsx';
import { Pill } from '../../ui/pill.tsx';
import { marginText } from './text.ts';

/** Renders nothing while the usual margin applies. */
export function SnowMarginPill(): ReactNode {
  const text = useText(marginText);
  const format = useFormat();
  const margin = useRead(bookingRoutes.getSnowMargin, {}).data?.snowMargin;
  if (!margin) return null;
  const label = text.active(
    format.duration(margin.minutes * MINUTE),
    format.date(townInstant(margin.lastDate)),
  );
  return (
    <Row>
      <Pill tone="warn" icon={Snowflake} label={label} />
    </Row>
  );
}
