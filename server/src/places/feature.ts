import { placeRoutes } from '@resort-taxi/domain/contract/places.ts';
import type { Feature } from '../platform/feature.ts';
import { formatPlacesCsv } from './csv/format-places.ts';
import { parsePlacesCsv } from './csv/parse-places.ts';
import { addPlace, setPlaceRetired, updatePlace } from './edit-place.ts';
import { importPlaces, previewImport } from './import-places.ts';
import { createPlaceListReader, listPlaces, readListVersion, readPlace } from './place-list.ts';
import { migrations } from './tables.ts';

export const places: Feature = {
  migrations,
  wire({ context, serve }) {
    serve(placeRoutes.list, createPlaceListReader(context));
    serve(placeRoutes.getVersion, () => readListVersion(context));
    serve(placeRoutes.listRetired, async () => ({ items: await listPlaces(context, 'retired') }));

    serve(placeRoutes.get, ({ params }) => readPlace(context, params.id));
    serve(placeRoutes.add, ({ caller, body }) => addPlace(context, caller, body));
    serve(placeRoutes.update, ({ caller, params, body }) =>
      updatePlace(context, caller, params.id, body),
    );
    serve(placeRoutes.retire, ({ caller, params }) =>
      setPlaceRetired(context, caller, { id: params.id, isRetired: true }),
    );
    serve(placeRoutes.restore, ({ caller, params }) =>
      setPlaceRetired(context, caller, { id: params.id, isRetired: false }),
    );

    serve(placeRoutes.importCsv, ({ caller, query, file, language }) => {
      const parsed = parsePlacesCsv(file, language);
      return query.preview ? previewImport(context, parsed) : importPlaces(context, caller, parsed);
    });
    serve(placeRoutes.exportCsv, async () => ({
      contentType: 'text/csv; charset=utf-8',
      filename: 'places.csv',
      content: Buffer.from(formatPlacesCsv(await listPlaces(context, 'active'))),
    }));
  },
};
