import type { Licensee } from '@resort-taxi/domain/contract/config.ts';
import type { CsvColumn } from './csv.ts';

/** BC's header fields. They repeat on every row, so that the file remains a single table. */
export function createLicenseeColumns({ ptNumber, nscNumber }: Licensee): CsvColumn<unknown>[] {
  return [
    { header: 'pt_number', getValue: () => ptNumber },
    { header: 'nsc_number', getValue: () => nscNumber },
    { header: 'service_type', getValue: () => 'taxi' },
  ];
}
