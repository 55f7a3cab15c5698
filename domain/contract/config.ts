import { z } from 'zod';
import { defaultTariff, type Tariff } from '../fare.ts';
import { route } from './route.ts';

export const paymentMethods = ['card', 'driver'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

const rate = z.int().min(0).max(50_000);

export const tariffSchema = z.object({
  baseCents: rate,
  perKmCents: rate,
  perMinuteCents: rate,
  minimumCents: rate,
  cancelFeeCents: rate,
  taxBasisPoints: z.int().min(0).max(5000),
}) satisfies z.ZodType<Tariff>;

export const configSchema = z.object({
  fareConfig: tariffSchema,
  matchRadiusKm: z.number(),
  paymentMethods: z.array(z.enum(paymentMethods)),
  company: z.object({ name: z.string(), gstNumber: z.string(), phone: z.string() }),
  /** The company's Passenger Transportation and National Safety Code numbers. Empty until set. */
  licensee: z.object({ ptNumber: z.string(), nscNumber: z.string() }),
  canTakeCards: z.boolean(),
  canText: z.boolean(),
  canMaskCalls: z.boolean(),
  /** The public key that the payment provider's card form needs. */
  cardFormKey: z.string().nullable(),
});
export type Config = z.infer<typeof configSchema>;
export type Company = Config['company'];
export type Licensee = Config['licensee'];

/** What the app goes by until it has heard from the server. */
export const defaultConfig: Config = {
  fareConfig: defaultTariff,
  matchRadiusKm: 10,
  paymentMethods: ['driver'],
  company: { name: 'Resort Taxi', gstNumber: '', phone: '' },
  licensee: { ptNumber: '', nscNumber: '' },
  canTakeCards: false,
  canText: true,
  canMaskCalls: false,
  cardFormKey: null,
};

export const configRoute = route({
  method: 'GET',
  path: '/v1/config',
  summary: 'Current rates, match radius and what this company offers',
  access: 'public',
  response: configSchema,
  topics: ['config'],
});
