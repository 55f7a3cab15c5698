import { z } from 'zod';

// PostgreSQL answers in lower case, and ids are compared as text.
export const id = z.guid().toLowerCase();

const MIN_INSTANT_MS = Date.parse('0000-01-01T00:00:00.000Z');
const MAX_INSTANT_MS = Date.parse('9999-12-31T23:59:59.999Z');

/** An offset can move the UTC year outside four digits, which no response could then express. */
export const instant = z.iso.datetime({ offset: true }).refine((value) => {
  const epochMs = Date.parse(value);
  return epochMs >= MIN_INSTANT_MS && epochMs <= MAX_INSTANT_MS;
}, 'The UTC year must be from 0000 to 9999');

export const cents = z.int();
export const nothing = z.object({});
export const byId = z.object({ id });

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const storable = /^[^\0\ud800-\udfff]*$/u;

/** What a person typed, trimmed. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((value) => storable.test(value), 'Contains a character that is not text');
}

export const reason = text(500);

export const latLng = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const place = latLng.extend({ label: text(200).min(1) });

export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(/^[\w.:-]{1,100}$/)
    .optional(),
  limit: z.coerce.number<number>().int().min(1).max(200).default(50),
});

export function page<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  /** Pass it as `cursor` for the following page. */
  next: string | null;
}
