import { catalogue } from './language.ts';
import { addSeconds, DAY, townDate, townInstant } from './time.ts';

export const documentKinds = ['photo', 'licence', 'record_check', 'insurance'] as const;
export type DocumentKind = (typeof documentKinds)[number];

export const reviewStatuses = ['pending', 'accepted', 'rejected'] as const;
export type ReviewStatus = (typeof reviewStatuses)[number];

export type DocumentStatus = 'missing' | 'pending' | 'rejected' | 'valid' | 'expiring' | 'expired';

const EXPIRY_WARNING_DAYS = 30;
export const MAX_VALIDITY_YEARS = 10;

export const documentNames = catalogue<Record<DocumentKind, string>>({
  en: {
    photo: 'Photo',
    licence: 'Driver’s licence',
    record_check: 'Record check',
    insurance: 'Insurance',
  },
  fr: {
    photo: 'Photo',
    licence: 'Permis de conduire',
    record_check: 'Vérification des antécédents',
    insurance: 'Assurance',
  },
});

interface DocumentMetadata {
  kind: DocumentKind;
  reviewStatus: ReviewStatus;
  expiresOn: string | null;
}

export function hasExpiryDate(kind: DocumentKind): boolean {
  return kind !== 'photo';
}

/** A document is valid through the whole of `expiresOn`, in town time. */
export function getExpiryTime(expiresOn: string): Date {
  return addSeconds(townInstant(expiresOn), DAY);
}

export function getWarningTime(expiresOn: string): Date {
  return addSeconds(townInstant(expiresOn), -EXPIRY_WARNING_DAYS * DAY);
}

/** The latest `expiresOn` whose warning period has started at `now`. */
export function getWarningCutoffDate(now: Date): string {
  return townDate(addSeconds(now, EXPIRY_WARNING_DAYS * DAY));
}

/** The inclusive bounds of `expiresOn`. The upper bound catches a mistyped year. */
export function getExpiryDateRange(now: Date): { min: string; max: string } {
  return { min: townDate(now), max: townDate(addSeconds(now, MAX_VALIDITY_YEARS * 366 * DAY)) };
}

export function validateExpiryDate(
  expiresOn: string | null | undefined,
  now: Date,
): 'expiry_missing' | 'expiry_past' | 'expiry_too_far' | null {
  if (!expiresOn) return 'expiry_missing';
  const { min, max } = getExpiryDateRange(now);
  if (expiresOn < min) return 'expiry_past';
  return expiresOn > max ? 'expiry_too_far' : null;
}

export function getDocumentStatus(
  document: DocumentMetadata | undefined,
  now: Date,
): DocumentStatus {
  if (!document) return 'missing';
  const { reviewStatus, expiresOn } = document;
  if (reviewStatus === 'rejected') return 'rejected';
  if (expiresOn && now >= getExpiryTime(expiresOn)) return 'expired';
  if (reviewStatus === 'pending') return 'pending';
  return expiresOn && now >= getWarningTime(expiresOn) ? 'expiring' : 'valid';
}

/** A driver has up to two current documents of a kind: the accepted one and a newer submission. */
export function findVersions<Document extends DocumentMetadata>(
  documents: readonly Document[],
  kind: DocumentKind,
): Record<'accepted' | 'submitted' | 'latest', Document | undefined> {
  const versions = documents.filter((document) => document.kind === kind);
  const accepted = versions.find(({ reviewStatus }) => reviewStatus === 'accepted');
  const submitted = versions.find(({ reviewStatus }) => reviewStatus !== 'accepted');
  return { accepted, submitted, latest: submitted ?? accepted };
}

/** The kinds with no document that is valid or awaiting review, which the driver must upload. */
export function listOutstandingKinds(
  documents: readonly DocumentMetadata[],
  now: Date,
): DocumentKind[] {
  const usable = documents.filter(
    (document) => !['rejected', 'expired'].includes(getDocumentStatus(document, now)),
  );
  return documentKinds.filter((kind) => !usable.some((document) => document.kind === kind));
}
