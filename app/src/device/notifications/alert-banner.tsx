import type { Alert } from '@resort-taxi/domain/contract/live.ts';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { Card } from '../../ui/card.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { LogoMark } from '../../ui/logo.tsx';
import { space } from '../../ui/tokens.ts';
import { TopNotice } from '../../ui/top-notice.tsx';
import { uiText } from '../../ui/ui-text.ts';

const SHOWN_MS = 6000;

interface AlertBannerProps {
  alert: Alert;
  onOpen: () => void;
  onClose: () => void;
}

export function AlertBanner({ alert, onOpen, onClose }: AlertBannerProps): ReactNode {
  const text = useText(uiText);
  useEffect(() => {
    const timer = setTimeout(onClose, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [alert, onClose]);
  return (
    <TopNotice>
      <Card role="alert" variant="floating" style={{ padding: space.xs, paddingLeft: space.lg }}>
        <Row>
          <ListRow
            leading={<LogoMark size={36} />}
            title={alert.title}
            subtitle={alert.body}
            trailing={null}
            onPress={onOpen}
            style={{ flex: 1 }}
          />
          <IconButton icon={X} label={text.close} color="muted" onPress={onClose} />
        </Row>
      </Card>
    </TopNotice>
  );
}
