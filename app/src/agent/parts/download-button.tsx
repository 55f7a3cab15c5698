import type { Route, RouteInput } from '@resort-taxi/domain/contract/route.ts';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useDownload } from '../../sync/use-file-transfer.ts';
import { useToast } from '../../ui/toast.tsx';
import { HeaderButton, type HeaderButtonProps } from './header-button.tsx';

interface DownloadButtonProps<R extends Route> extends Pick<
  HeaderButtonProps,
  'label' | 'variant'
> {
  route: R;
  input: RouteInput<R>;
  filename: string;
}

export function DownloadButton<R extends Route>({
  route,
  input,
  filename,
  ...button
}: DownloadButtonProps<R>): ReactNode {
  const showToast = useToast();
  const download = useDownload(route);
  const showError = (error: Error): void => showToast({ title: error.message, tone: 'danger' });
  return (
    <HeaderButton
      {...button}
      icon={Download}
      busy={download.isPending}
      onPress={() => download.mutate({ input, filename }, { onError: showError })}
    />
  );
}
