import { quoteRefusals } from '@resort-taxi/domain/contract/quotes.ts';
import type { Stop } from '@resort-taxi/domain/service-area.ts';
import { town } from '@resort-taxi/domain/town.ts';
import type { ReactNode } from 'react';
import { useText } from '../text/language.tsx';
import { Banner } from '../ui/banner.tsx';
import { placesText } from './text.ts';

export function OutsideAreaBanner({ stop }: { stop: Stop }): ReactNode {
  const text = useText(placesText);
  const title = useText(quoteRefusals.outside_service_area);
  return <Banner title={title} message={text.reach[stop](town[`${stop}RadiusKm`], town.name)} />;
}
