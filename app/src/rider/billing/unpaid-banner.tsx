import { billingRoutes } from '@resort-taxi/domain/contract/billing.ts';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useRead } from '../../sync/use-read.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { riderBillingText } from './text.ts';

/** Totals the rider's unpaid receipts and links to the oldest. */
export function UnpaidBanner(): ReactNode {
  const text = useText(riderBillingText);
  const { money, date } = useFormat();
  const router = useRouter();
  const receipts = useRead(billingRoutes.unpaid, {}).data?.items ?? [];
  const [oldest] = receipts;
  if (!oldest) return null;

  const owingCents = receipts.reduce((sum, receipt) => sum + receipt.owingCents, 0);
  return (
    <Banner
      title={text.unpaid(money(owingCents))}
      message={
        receipts.length > 1
          ? text.unpaidRides(receipts.length)
          : text.unpaidRide(date(oldest.issuedAt))
      }
      action={
        <Button
          variant="link"
          size="compact"
          label={text.view}
          onPress={() => router.navigate(`/trips/${oldest.tripId}?from=history`)}
        />
      }
    />
  );
}
