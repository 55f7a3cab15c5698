import { documentRoutes } from '@resort-taxi/domain/contract/documents.ts';
import { HOUR } from '@resort-taxi/domain/time.ts';
import type { Feature } from '../platform/feature.ts';
import { listCurrentDocuments, readDocumentFile } from './read-documents.ts';
import { pruneReplacedDocuments } from './retention.ts';
import { migrations } from './tables.ts';
import { uploadDocument } from './upload-document.ts';

/** Stores drivers' documents. Review and expiry, which change a driver, are in `fleet`. */
export const documents: Feature = {
  migrations,
  wire({ context, serve, sweep }) {
    serve(documentRoutes.list, async ({ caller }) => ({
      items: await listCurrentDocuments(context, [caller.id]),
    }));
    serve(documentRoutes.upload, ({ caller, query, file }) =>
      uploadDocument(context, caller.id, query, file),
    );
    serve(documentRoutes.file, ({ caller, params }) =>
      readDocumentFile(context, caller, params.id),
    );
    sweep(pruneReplacedDocuments, { everySeconds: HOUR });
  },
};
