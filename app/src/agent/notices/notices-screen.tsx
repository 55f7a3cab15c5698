import { noticeRoutes, type Notice } from '@resort-taxi/domain/contract/notices.ts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePages, useRead } from '../../sync/use-read.ts';
import { useWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { Column } from '../../ui/layout.tsx';
import { useBreakpoints } from '../../ui/theme.ts';
import { useToast } from '../../ui/toast.tsx';
import { ActionButton } from '../parts/action-button.tsx';
import { AgentPage } from '../parts/agent-page.tsx';
import { Panel } from '../parts/panel.tsx';
import { ShowMoreButton } from '../parts/show-more-button.tsx';
import { NoticeForm } from './notice-form.tsx';
import { NoticeList } from './notice-list.tsx';
import { noticeText } from './text.ts';

function EndButton({ notice }: { notice: Notice }): ReactNode {
  const text = useText(noticeText);
  const showToast = useToast();
  const end = useWrite(noticeRoutes.end);

  function endNotice(): void {
    end.mutateAsync({ params: { id: notice.id } }).then(
      () => showToast(text.endConfirmed),
      (error: Error) => showToast({ title: error.message, tone: 'danger' }),
    );
  }

  return (
    <ActionButton
      label={text.endNow}
      aria-label={`${text.endNow}, ${notice.text}`}
      busy={end.isPending}
      onPress={endNotice}
    />
  );
}

export function NoticesScreen(): ReactNode {
  const text = useText(noticeText);
  const { isWide } = useBreakpoints();
  const active = useRead(noticeRoutes.listActive, {});
  const ended = usePages(noticeRoutes.listEnded, { query: { limit: 10 } });
  return (
    <AgentPage title={text.title} subtitle={text.subtitle}>
      <Column gap="lg" style={isWide && styles.columns}>
        <Panel title={text.newNotice} style={isWide && styles.form}>
          <NoticeForm />
        </Panel>
        <Column gap="lg" fill={isWide}>
          <Panel title={text.active} count={active.data?.items.length}>
            <NoticeList
              notices={active.data?.items}
              query={active}
              emptyMessage={text.noActive}
              renderAction={(notice) => <EndButton notice={notice} />}
            />
          </Panel>
          <Panel title={text.ended}>
            <NoticeList
              notices={ended.data && ended.items}
              query={ended}
              emptyMessage={text.noEnded}
            />
            {ended.hasNextPage && <ShowMoreButton pages={ended} />}
          </Panel>
        </Column>
      </Column>
    </AgentPage>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  form: { width: 360 },
});
