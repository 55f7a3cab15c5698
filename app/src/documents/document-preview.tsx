import {
  documentRoutes,
  previewableMimeTypes,
  type DriverDocument,
} from '@resort-taxi/domain/contract/documents.ts';
import { routeUrl } from '@resort-taxi/domain/contract/route.ts';
import { documentNames } from '@resort-taxi/domain/driver-documents.ts';
import { Image } from 'expo-image';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDownload } from '../sync/use-file-transfer.ts';
import { useImageSource } from '../sync/use-image-source.ts';
import { useText } from '../text/language.tsx';
import { Button } from '../ui/button.tsx';
import { FieldError } from '../ui/text-field.tsx';
import { useTheme } from '../ui/theme.ts';
import { radius } from '../ui/tokens.ts';
import { Touchable } from '../ui/touchable.tsx';
import { ImageViewer } from './image-viewer.tsx';
import { documentsText } from './text.ts';

function DownloadButton({ document: { id, filename } }: { document: DriverDocument }): ReactNode {
  const text = useText(documentsText);
  const download = useDownload(documentRoutes.file);
  return (
    <>
      <Button
        label={text.download(filename)}
        icon={Download}
        variant="outline"
        size="compact"
        busy={download.isPending}
        onPress={() => download.mutate({ input: { params: { id } }, filename })}
      />
      <FieldError message={download.error?.message} />
    </>
  );
}

/** An image that enlarges when pressed, or a download button for a file that cannot be displayed. */
export function DocumentPreview({ document }: { document: DriverDocument }): ReactNode {
  const text = useText(documentsText);
  const name = useText(documentNames)[document.kind];
  const { colors } = useTheme();
  const source = useImageSource(routeUrl(documentRoutes.file, { params: { id: document.id } }));
  const [isEnlarged, setEnlarged] = useState(false);
  const [hasLoadError, setLoadError] = useState(false);
  const downloadButton = <DownloadButton document={document} />;

  if (hasLoadError || !previewableMimeTypes.includes(document.contentType)) return downloadButton;
  return (
    <>
      <Touchable
        aria-label={text.enlarge(name)}
        style={[styles.frame, { backgroundColor: colors.line }]}
        onPress={() => setEnlarged(true)}
      >
        <Image
          source={source}
          accessibilityLabel=""
          contentFit="contain"
          // Personal documents stay out of the disk cache, which outlives a sign-out.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
          onError={() => setLoadError(true)}
        />
      </Touchable>
      {isEnlarged && (
        <ImageViewer
          title={name}
          source={source}
          footer={downloadButton}
          onClose={() => setEnlarged(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { height: 160, borderRadius: radius.tile, overflow: 'hidden' },
});
