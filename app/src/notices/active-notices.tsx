import { noticeRoutes } from '@resort-taxi/domain/contract/notices.ts';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useNow } from '../sync/use-now.ts';
import { useRead } from '../sync/use-read.ts';
import { useLanguage } from '../text/language.tsx';
import { Banner } from '../ui/banner.tsx';

/** The notices for this user. End times are checked here too, so cached notices expire offline. */
export function ActiveNotices(): ReactNode {
  const language = useLanguage();
  const now = useNow();
  const notices = useRead(noticeRoutes.listActive, {}).data?.items ?? [];
  return notices
    .filter(({ endsAt }) => Date.parse(endsAt) > now)
    .map(({ id, text, frenchText }) => (
      <Banner key={id} icon={Megaphone} title={language === 'fr' ? frenchText || text : text} />
    ));
}
