import type { User } from '@resort-taxi/domain/contract/accounts.ts';
import type { Scope } from '../../platform/context.ts';

/** Readers of the arrays in a data export, by their key in the file. */
export type ExportSections = Record<
  string,
  (scope: Scope, user: User) => Promise<object[]> | AsyncIterable<object>
>;
