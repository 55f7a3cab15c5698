import { SEEN_SECONDS } from '@resort-taxi/domain/fix.ts';
import { catalogue } from '@resort-taxi/domain/language.ts';
import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useNow } from '../sync/use-now.ts';
import { useFormat } from '../text/format.ts';
import { useText } from '../text/language.tsx';
import { Icon } from '../ui/icon.tsx';
import { FloatingPill } from '../ui/pill.tsx';
import { Text } from '../ui/text.tsx';

const trackingText = catalogue({
  en: { trackedLive: 'Trip tracked live', lastSeen: (ago: string) => `Last seen ${ago} ago` },
  fr: { trackedLive: 'Suivi en direct', lastSeen: (ago) => `Vu il y a ${ago}` },
});

/** Says whether the marker is live, whichever of the two phones has lost its signal. */
export function TrackingPill({ seenAt }: { seenAt: string }): ReactNode {
  const text = useText(trackingText);
  const format = useFormat();
  const silentSeconds = (useNow() - Date.parse(seenAt)) / 1000;
  const isLive = silentSeconds <= SEEN_SECONDS;
  return (
    <FloatingPill>
      <Icon icon={isLive ? ShieldCheck : Clock} color={isLive ? 'ok' : 'warn'} size={20} />
      <Text variant="secondary" weight={700}>
        {isLive ? text.trackedLive : text.lastSeen(format.wait(silentSeconds))}
      </Text>
    </FloatingPill>
  );
}
