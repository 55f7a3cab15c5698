import { placeFieldsSchema, type PlaceFields } from '@resort-taxi/domain/contract/places.ts';
import type { LatLng } from '@resort-taxi/domain/geo.ts';
import { parseCoordinate } from '@resort-taxi/domain/places/coordinates.ts';
import { formatAliases, parseAliases } from '@resort-taxi/domain/places/place-text.ts';
import { z } from 'zod';

export type PlaceFormValues = Omit<PlaceFields, 'lat' | 'lng' | 'aliases'> &
  Record<'lat' | 'lng' | 'aliases', string>;

function createCoordinateField(axis: keyof LatLng): z.ZodType<number, string> {
  return z
    .string()
    .transform((input) => parseCoordinate(input, axis))
    .pipe(z.number());
}

export const positionSchema = z.object({
  lat: createCoordinateField('lat'),
  lng: createCoordinateField('lng'),
});

export const placeFormSchema = placeFieldsSchema.extend({
  ...positionSchema.shape,
  aliases: z
    .string()
    .transform(parseAliases)
    .refine((aliases) => placeFieldsSchema.shape.aliases.safeParse(aliases).success),
});

export function toFormValues(place: PlaceFields): PlaceFormValues {
  const { label, kind, area, pickupNote } = place;
  return {
    label,
    kind,
    area,
    pickupNote,
    lat: String(place.lat),
    lng: String(place.lng),
    aliases: formatAliases(place.aliases),
  };
}
