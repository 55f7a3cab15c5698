import type { DocumentKind, ReviewStatus } from '@resort-taxi/domain/driver-documents.ts';
import type { Generated } from 'kysely';
import type { Migrations } from '../platform/tables.ts';

declare module '../platform/tables.ts' {
  interface Tables {
    driverDocuments: {
      id: string;
      driverId: string;
      kind: DocumentKind;
      contentType: string;
      filename: string;
      content: Buffer;
      expiresOn: string | null;
      uploadedAt: Date;
      reviewStatus: Generated<ReviewStatus>;
      rejectionReason: string | null;
      /** When the expiry warning, and after that the expiry itself, is due. */
      expiryAlertAt: Date | null;
      /** Set once a newer document replaces it. It remains as evidence for an agent's decision. */
      replacedAt: Date | null;
    };
  }
}

export const migrations: Migrations = {
  '001-18-documents': `
    create table driver_documents (
      id uuid primary key,
      driver_id uuid not null references users,
      kind text not null check (kind in ('photo', 'licence', 'record_check', 'insurance')),
      content_type text not null,
      filename text not null,
      content bytea not null,
      expires_on date check ((expires_on is null) = (kind = 'photo')),
      uploaded_at timestamptz not null,
      review_status text not null default 'pending' check (review_status in ('pending', 'accepted', 'rejected')),
      rejection_reason text,
      expiry_alert_at timestamptz,
      replaced_at timestamptz
    );
    create unique index one_accepted_and_one_submitted_document_per_kind
      on driver_documents (driver_id, kind, (review_status = 'accepted')) where replaced_at is null;
    create index on driver_documents (expiry_alert_at) where expiry_alert_at is not null;
  `,
};
