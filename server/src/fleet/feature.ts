import { documentRoutes } from '@resort-taxi/domain/contract/documents.ts';
import { fleetRoutes } from '@resort-taxi/domain/contract/fleet.ts';
import type { Feature } from '../platform/feature.ts';
import { addDriver } from './add-driver.ts';
import { processDocumentExpiries, selectDueDocuments } from './document-expiry.ts';
import { readDriverPhoto } from './driver-photo.ts';
import { describeFleetMessages } from './messages.ts';
import { listDrivers, readDriverDetail } from './read-drivers.ts';
import { acceptDocument, rejectDocument } from './review-document.ts';
import { updateDriver } from './update-driver.ts';
import { suspendDriver, verifyDriver } from './verification.ts';

export const fleet: Feature = {
  wire({ context, serve, sweep, live }) {
    serve(fleetRoutes.list, ({ query }) => listDrivers(context, query));
    serve(fleetRoutes.get, ({ params }) => readDriverDetail(context, params.userId));
    serve(fleetRoutes.photo, ({ caller, params }) => readDriverPhoto(context, caller, params.id));
    serve(fleetRoutes.add, ({ caller, body }) => addDriver(context, caller, body));
    serve(fleetRoutes.update, async ({ caller, params, body }) => {
      await updateDriver(context, caller, params.userId, body);
      return readDriverDetail(context, params.userId);
    });
    serve(fleetRoutes.verify, ({ caller, params, body }) =>
      verifyDriver(context, caller, params.userId, body.reason),
    );
    serve(fleetRoutes.suspend, ({ caller, params, body }) =>
      suspendDriver(context, caller, params.userId, body.reason),
    );
    serve(documentRoutes.accept, ({ caller, params, body }) =>
      acceptDocument(context, caller, params.id, body),
    );
    serve(documentRoutes.reject, ({ caller, params, body }) =>
      rejectDocument(context, caller, params.id, body.reason),
    );
    describeFleetMessages(context, live.inbox);
    sweep(processDocumentExpiries, { whenAny: selectDueDocuments });
  },
};
