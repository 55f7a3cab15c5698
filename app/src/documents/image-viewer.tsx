import { Image, type ImageSource } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useText } from '../text/language.tsx';
import { IconButton } from '../ui/icon-button.tsx';
import { Modal } from '../ui/modal.tsx';
import { Screen } from '../ui/screen.tsx';
import { uiText } from '../ui/ui-text.ts';

const MAX_WIDTH = 1200;

interface ImageViewerProps {
  title: string;
  source: ImageSource | undefined;
  footer: ReactNode;
  onClose: () => void;
}

export function ImageViewer({ title, source, footer, onClose }: ImageViewerProps): ReactNode {
  const text = useText(uiText);
  return (
    <Modal aria-label={title} onRequestClose={onClose}>
      <Screen
        title={title}
        scroll={false}
        maxWidth={MAX_WIDTH}
        actions={<IconButton icon={X} label={text.close} variant="soft" onPress={onClose} />}
        footer={footer}
      >
        <Image
          source={source}
          accessibilityLabel={title}
          contentFit="contain"
          cachePolicy="memory"
          style={{ flex: 1 }}
        />
      </Screen>
    </Modal>
  );
}
