import { rowErrorsSchema } from '@resort-taxi/domain/contract/places.ts';
import type { ReactNode } from 'react';
import { Refused } from '../../../sync/errors.ts';
import { useText } from '../../../text/language.tsx';
import { Banner } from '../../../ui/banner.tsx';
import { Text } from '../../../ui/text.tsx';
import { DataTable } from '../../parts/data-table.tsx';
import { Panel } from '../../parts/panel.tsx';
import { importText } from './text.ts';

export function ImportErrors({ filename, error }: { filename: string; error: Error }): ReactNode {
  const text = useText(importText);
  const rowErrors = error instanceof Refused && rowErrorsSchema.safeParse(error.details).data;
  if (!rowErrors)
    return <Banner tone="danger" title={text.failed(filename)} message={error.message} />;

  const { errors, errorCount } = rowErrors;
  return (
    <>
      <Banner tone="danger" title={text.failed(filename)} message={text.rowErrors(errorCount)} />
      <Panel
        flush
        footer={
          errorCount > errors.length && (
            <Text variant="secondary">{text.listLimit(errors.length, errorCount)}</Text>
          )
        }
      >
        <DataTable
          label={text.problems}
          items={errors}
          columns={[
            { title: text.row, width: 56, render: ({ row }) => row },
            { title: text.problem, render: ({ message }) => message },
          ]}
          getKey={({ row }) => String(row)}
          empty={null}
          scroll={false}
        />
      </Panel>
    </>
  );
}
