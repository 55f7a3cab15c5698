import { documentMimeTypes, previewableMimeTypes } from '@resort-taxi/domain/contract/documents.ts';
import type { DocumentKind } from '@resort-taxi/domain/driver-documents.ts';
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { PickedFile } from '../device/files/files.ts';
import { pickFile } from '../device/files/pick-file.ts';
import { CameraPermissionError, pickPhoto, takePhoto } from '../device/files/pick-photo.ts';
import { useText } from '../text/language.tsx';
import { Button } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { IconButton } from '../ui/icon-button.tsx';
import { Column, Row } from '../ui/layout.tsx';
import { FieldError } from '../ui/text-field.tsx';
import { Text } from '../ui/text.tsx';
import { documentsText } from './text.ts';

export function SelectedFile({
  file,
  onRemove,
}: {
  file: PickedFile;
  onRemove: () => void;
}): ReactNode {
  const text = useText(documentsText);
  return (
    <Card variant="outlined">
      {previewableMimeTypes.includes(file.content.type) && (
        <Image
          source={file.uri}
          accessibilityLabel=""
          contentFit="contain"
          cachePolicy="none"
          style={{ height: 180 }}
        />
      )}
      <Row>
        <Column fill>
          <Text weight={600} numberOfLines={2}>
            {file.name}
          </Text>
        </Column>
        <IconButton icon={X} label={text.removeFile} variant="soft" onPress={onRemove} />
      </Row>
    </Card>
  );
}

interface FilePickerProps {
  kind: DocumentKind;
  /** Receives null if the user cancels. */
  onPick: (file: PickedFile | null) => void;
}

export function FilePicker({ kind, onPick }: FilePickerProps): ReactNode {
  const text = useText(documentsText);
  const [pickerError, setPickerError] = useState<string>();
  const isPhoto = kind === 'photo';

  function handlePick(result: Promise<PickedFile | null>): void {
    setPickerError(undefined);
    result.then(onPick, (cause) =>
      setPickerError(cause instanceof CameraPermissionError ? text.cameraDenied : text.pickFailed),
    );
  }

  return (
    <Column gap="sm">
      <Button
        label={text.takePhoto}
        icon={Camera}
        onPress={() => handlePick(takePhoto(isPhoto ? 'front' : 'back'))}
      />
      {/* A browser's file picker already includes the photo library. */}
      {Platform.OS !== 'web' && (
        <Button
          label={text.choosePhoto}
          icon={Images}
          variant="secondary"
          onPress={() => handlePick(pickPhoto())}
        />
      )}
      <Button
        label={text.chooseFile}
        icon={FileUp}
        variant="secondary"
        onPress={() => handlePick(pickFile(isPhoto ? previewableMimeTypes : documentMimeTypes))}
      />
      <FieldError message={pickerError} />
    </Column>
  );
}
