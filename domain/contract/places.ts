import { z } from 'zod';
import { placeKinds } from '../places/known-place.ts';
import { ALIAS_SEPARATOR, normalizePlaceText } from '../places/place-text.ts';
import { town } from '../town.ts';
import { byId, id, latLng, nothing, text } from './fields.ts';
import { refusals } from './refusal.ts';
import { roles, route } from './route.ts';

export const MAX_IMPORT_ROWS = 20_000;
export const MAX_ALIAS_COUNT = 20;
export const maxPlaceLengths = { label: 120, area: 80, alias: 80, pickupNote: 200 } as const;

function createTextField(maxLength: number): z.ZodString {
  return text(maxLength).overwrite(normalizePlaceText);
}

export const placeFieldsSchema = latLng.extend({
  label: createTextField(maxPlaceLengths.label).min(1),
  kind: z.enum(placeKinds).default('other'),
  area: createTextField(maxPlaceLengths.area).default(''),
  aliases: z
    .array(
      createTextField(maxPlaceLengths.alias)
        .min(1)
        .refine((alias) => !ALIAS_SEPARATOR.test(alias), 'Must not contain , ; or |'),
    )
    .max(MAX_ALIAS_COUNT)
    .default([]),
  pickupNote: createTextField(maxPlaceLengths.pickupNote).default(''),
});
export type PlaceFields = z.infer<typeof placeFieldsSchema>;

const storedPlaceSchema = z.object({
  id: z.string(),
  label: z.string(),
  lat: z.number(),
  lng: z.number(),
  kind: z.enum(placeKinds),
  area: z.string(),
  aliases: z.array(z.string()),
  pickupNote: z.string(),
});
export type StoredPlace = z.infer<typeof storedPlaceSchema>;

const placeDetailSchema = storedPlaceSchema.extend({ isRetired: z.boolean() });
export type PlaceDetail = z.infer<typeof placeDetailSchema>;

const placeChangeSchema = z.object({
  row: z.int(),
  action: z.enum(['update', 'restore', 'add']),
  before: storedPlaceSchema.omit({ id: true }).nullable(),
  after: storedPlaceSchema.omit({ id: true }),
});
export type PlaceChange = z.infer<typeof placeChangeSchema>;

const importResultSchema = z.object({
  addedCount: z.int(),
  updatedCount: z.int(),
  restoredCount: z.int(),
  unchangedCount: z.int(),
  ignoredColumns: z.array(z.string()),
  /** The first hundred, with changes to existing places before additions. */
  changes: z.array(placeChangeSchema),
});
export type ImportResult = z.infer<typeof importResultSchema>;

/** The extra fields of an `invalid_rows` refusal. `errors` holds the first hundred. */
export const rowErrorsSchema = z.object({
  errorCount: z.int(),
  errors: z.array(z.object({ row: z.int(), message: z.string() })),
});
export type RowErrors = z.infer<typeof rowErrorsSchema>;

const topics = ['places'] as const;

export const placeRoutes = {
  list: route({
    method: 'GET',
    path: '/v1/places',
    summary: 'Every place that search offers',
    access: roles,
    response: z.object({ version: id, items: z.array(storedPlaceSchema) }),
    topics,
  }),
  getVersion: route({
    method: 'GET',
    path: '/v1/places/version',
    summary: 'The version of the list of places, to check a cached copy against',
    access: roles,
    response: z.object({ version: id }),
  }),
  listRetired: route({
    method: 'GET',
    path: '/v1/places/retired',
    summary: 'Places that search no longer offers',
    access: ['agent'],
    response: z.object({ items: z.array(storedPlaceSchema) }),
    topics,
  }),
  get: route({
    method: 'GET',
    path: '/v1/places/:id',
    summary: 'One place, in use or retired',
    access: ['agent'],
    params: byId,
    response: placeDetailSchema,
    topics,
  }),
  add: route({
    method: 'POST',
    path: '/v1/places',
    summary: 'Add a place',
    access: ['agent'],
    body: placeFieldsSchema.extend({ id }),
    response: storedPlaceSchema,
    topics,
  }),
  update: route({
    method: 'PUT',
    path: '/v1/places/:id',
    summary: 'Rename, move or describe a place',
    access: ['agent'],
    params: byId,
    body: placeFieldsSchema,
    response: placeDetailSchema,
    topics,
  }),
  retire: route({
    method: 'POST',
    path: '/v1/places/:id/retire',
    summary: 'Take a place out of search',
    access: ['agent'],
    params: byId,
    response: nothing,
    topics,
  }),
  restore: route({
    method: 'POST',
    path: '/v1/places/:id/restore',
    summary: 'Put a retired place back in search',
    access: ['agent'],
    params: byId,
    response: nothing,
    topics,
  }),
  importCsv: route({
    method: 'POST',
    path: '/v1/places/import',
    summary: 'Add places from a CSV file, or update them by label; all or nothing',
    access: 'manager',
    // Strict, so that a misspelt `preview` cannot apply the import.
    query: z.strictObject({ preview: z.stringbool().optional() }),
    upload: { maxBytes: 8 * 2 ** 20 },
    response: importResultSchema,
    topics,
  }),
  exportCsv: route({
    method: 'GET',
    path: '/v1/places.csv',
    summary: 'The places as a CSV file that the import accepts',
    access: ['agent'],
  }),
};

export const placeRefusals = refusals({
  label_taken: {
    status: 409,
    en: 'Another place already has this name',
    fr: 'Un autre lieu porte déjà ce nom',
  },
  label_retired: {
    status: 409,
    en: 'A retired place has this name. Restore or rename that one',
    fr: 'Un lieu retiré porte ce nom. Rétablissez-le ou renommez-le',
  },
});

export const positionRefusals = refusals({
  swapped_axes: {
    status: 422,
    en: 'Latitude and longitude look swapped',
    fr: 'La latitude et la longitude semblent inversées',
  },
  missing_minus_sign: {
    status: 422,
    en: 'The longitude is missing its minus sign',
    fr: 'Il manque le signe moins à la longitude',
  },
  outside_service_area: {
    status: 422,
    en: `Outside our service area: latitude and longitude are over ${town.dropoffRadiusKm} km from ${town.name}`,
    fr: `Hors de notre zone de service : la latitude et la longitude sont à plus de ${town.dropoffRadiusKm} km de ${town.name}`,
  },
});
