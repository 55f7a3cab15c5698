import { z } from 'zod';
import { town } from '../town.ts';
import { configSchema, paymentMethods, tariffSchema } from './config.ts';
import { instant, page, pageQuery, reason, text } from './fields.ts';
import { refusals } from './refusal.ts';
import { route } from './route.ts';

/** Card networks reject smaller charges. */
const MIN_FARE_CENTS = 50;
export const MIN_MATCH_RADIUS_KM = 1;
export const MAX_MATCH_RADIUS_KM = 2 * town.pickupRadiusKm;

export const newTariffSchema = tariffSchema.extend({
  minimumCents: tariffSchema.shape.minimumCents.min(MIN_FARE_CENTS),
});

export const matchRadiusField = z.number().min(MIN_MATCH_RADIUS_KM).max(MAX_MATCH_RADIUS_KM);

/** Normalised to the form that the CRA prints: 123456789 RT0001. */
const gstNumberField = text(30)
  .toUpperCase()
  .overwrite((value) => value.replace(/[\s-]/g, '').replace('RT', ' RT'))
  .regex(/^\d{9} RT\d{4}$/, 'Expected a GST number such as 123456789 RT0001');

export const companySchema = z.object({
  name: text(80).min(1),
  gstNumber: gstNumberField,
  phone: text(40).min(1),
});

export const licenseeSchema = z.object({ ptNumber: text(20), nscNumber: text(20) });

const settingsChangeSchema = z
  .strictObject({
    fareConfig: newTariffSchema,
    matchRadiusKm: matchRadiusField,
    paymentMethods: z.array(z.enum(paymentMethods)).min(1).max(paymentMethods.length),
    company: companySchema,
    licensee: licenseeSchema,
    reason,
  })
  .partial();
export type SettingsChange = z.infer<typeof settingsChangeSchema>;

const tariffChangeSchema = z.object({
  id: z.int(),
  tariff: tariffSchema,
  previousTariff: tariffSchema,
  reason: z.string(),
  changedByName: z.string(),
  changedAt: instant,
});
export type TariffChange = z.infer<typeof tariffChangeSchema>;

export const settingsRoutes = {
  update: route({
    method: 'PATCH',
    path: '/v1/config',
    summary: 'Change the tariff (with a reason), match radius, payment methods or company details',
    access: 'manager',
    body: settingsChangeSchema,
    response: configSchema,
    topics: ['config'],
  }),
  listTariffChanges: route({
    method: 'GET',
    path: '/v1/config/tariff-changes',
    summary: 'The tariff’s history, newest first',
    access: 'manager',
    query: pageQuery,
    response: page(tariffChangeSchema),
    topics: ['config'],
  }),
};

export const settingsRefusals = refusals({
  tariff_reason_required: {
    status: 422,
    en: 'Say why the tariff is changing',
    fr: 'Indiquez pourquoi le tarif change',
  },
  invalid_company_phone: {
    status: 422,
    en: 'Enter a phone number with its area code',
    fr: 'Entrez un numéro de téléphone avec son indicatif régional',
  },
  no_payment_provider: {
    status: 409,
    en: 'Cards need a payment provider, and this server has none set up',
    fr: 'Les cartes exigent un fournisseur de paiement, et ce serveur n’en a aucun',
  },
});
