import { z } from 'zod';

// PostgreSQL answers in lower case, and ids are compared as text.
export const id = z.guid().toLowerCase();
export const instant = z.iso.datetime({ offset: true });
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
