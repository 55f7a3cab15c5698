import type { Notice } from '@resort-taxi/domain/contract/notices.ts';
import { Fragment, type ReactNode } from 'react';
import { QueryFallback, type QueryStatus } from '../../sync/query-fallback.tsx';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { Column, Divider, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { noticeText } from './text.ts';

interface NoticeListProps {
  /** Undefined until `query` has loaded. */
  notices: Notice[] | undefined;
  query: QueryStatus;
  emptyMessage: string;
  renderAction?: (notice: Notice) => ReactNode;
}

export function NoticeList({
  notices,
  query,
  emptyMessage,
  renderAction,
}: NoticeListProps): ReactNode {
  const text = useText(noticeText);
  const format = useFormat();
  if (!notices) return <QueryFallback query={query} />;
  if (notices.length === 0) {
    return (
      <Text variant="secondary" color="muted">
        {emptyMessage}
      </Text>
    );
  }
  return notices.map((notice) => (
    <Fragment key={notice.id}>
      <Divider />
      <Row gap="lg">
        <Column fill gap="xs">
          <Text selectable weight={600}>
            {notice.text}
          </Text>
          {notice.frenchText ? (
            <Text selectable variant="secondary">
              {notice.frenchText}
            </Text>
          ) : null}
          <Text variant="secondary" color="muted">
            {`${text.audiences[notice.audience]} · ${text.endsAt(format.dateTime(notice.endsAt))}`}
          </Text>
        </Column>
        {renderAction?.(notice)}
      </Row>
    </Fragment>
  ));
}
