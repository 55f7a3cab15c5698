import { z } from 'zod';
import { byId, id, nothing, place, text } from './fields.ts';
import { refusals } from './refusal.ts';
import { route } from './route.ts';

export const MAX_SAVED_PLACE_COUNT = 20;

export const savedPlaceFieldsSchema = z.object({
  /** Private to the rider. Trips carry the place's label instead. */
  name: text(40).min(1),
  place,
});

const savedPlaceSchema = savedPlaceFieldsSchema.extend({ id });
export type SavedPlace = z.infer<typeof savedPlaceSchema>;

export const savedPlaceRoutes = {
  list: route({
    method: 'GET',
    path: '/v1/saved-places',
    summary: 'The caller’s saved places, oldest first',
    access: ['rider'],
    response: z.object({ items: z.array(savedPlaceSchema) }),
    topics: ['saved-places', 'places'],
  }),
  save: route({
    method: 'PUT',
    path: '/v1/saved-places/:id',
    summary: 'Save a place under a name, or change a saved place',
    access: ['rider'],
    params: byId,
    body: savedPlaceFieldsSchema,
    response: savedPlaceSchema,
    topics: ['saved-places'],
  }),
  remove: route({
    method: 'DELETE',
    path: '/v1/saved-places/:id',
    summary: 'Remove a saved place',
    access: ['rider'],
    params: byId,
    response: nothing,
    topics: ['saved-places'],
  }),
};

export const savedPlaceRefusals = refusals({
  too_many_saved_places: {
    status: 409,
    en: `You can save up to ${MAX_SAVED_PLACE_COUNT} places. Remove one first`,
    fr: `Vous pouvez enregistrer jusqu’à ${MAX_SAVED_PLACE_COUNT} lieux. Retirez-en un d’abord`,
  },
});
