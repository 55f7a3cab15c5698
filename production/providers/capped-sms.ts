import { DAY } from '@resort-taxi/domain/time.ts';
import type { Context } from '@resort-taxi/server/platform/context.ts';
import { takeQuota } from '@resort-taxi/server/platform/quota.ts';
import type { SmsProvider } from '@resort-taxi/server/providers.ts';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

type Cap = 'number' | 'country' | 'international' | 'domestic';

export type DailyLimits = Record<Cap, number>;

interface SmsCapOptions {
  dailyLimits: DailyLimits;
  /** A function, because the providers are created before the server's context. */
  getContext: () => Promise<Context>;
  onCapped: (cap: Cap) => void;
}

/** Narrowest first, so that a number or country past its own cap consumes no shared quota. */
function listCaps(number: string): { cap: Cap; key: string }[] {
  // By country, because the prefix +1 also covers Caribbean countries with high SMS rates.
  const country = parsePhoneNumberFromString(number)?.country ?? 'unknown';
  const numberCap = { cap: 'number', key: `sms:number:${number}` } as const;
  if (country === 'CA' || country === 'US') {
    return [numberCap, { cap: 'domestic', key: 'sms:domestic' }];
  }
  return [
    numberCap,
    { cap: 'country', key: `sms:country:${country}` },
    { cap: 'international', key: 'sms:international' },
  ];
}

/** Limits the cost of SMS pumping: bulk requests for codes to revenue-sharing numbers. */
export function capSms(
  sms: SmsProvider,
  { dailyLimits, getContext, onCapped }: SmsCapOptions,
): SmsProvider {
  return {
    async send(message) {
      const context = await getContext();
      for (const { cap, key } of listCaps(message.to)) {
        const quota = { key, limit: dailyLimits[cap], windowSeconds: DAY };
        if (await takeQuota(context, quota)) continue;
        context.log.warn({ cap }, 'Dropped an SMS that exceeded a daily cap');
        onCapped(cap);
        return 'undeliverable';
      }
      return sms.send(message);
    },
  };
}
