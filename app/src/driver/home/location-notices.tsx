import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { useText } from '../../text/language.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { useShift } from '../shift/context.ts';
import { homeText } from './text.ts';

export function LocationNeeded({ access }: { access: 'denied' | 'approximate' }): ReactNode {
  const text = useText(homeText);
  return (
    <>
      <Banner
        icon={LocateOff}
        title={text.locationNeeded[access]}
        message={text.locationNeededHint}
      />
      {Platform.OS !== 'web' && (
        <Button
          label={text.openSettings}
          variant="secondary"
          onPress={() => void Linking.openSettings()}
        />
      )}
    </>
  );
}

/** Android answers the request by opening Settings with no word of why, so this comes first. */
export function BackgroundLocationDialog({ onClose }: { onClose: () => void }): ReactNode {
  const text = useText(homeText);
  const { duty } = useShift();
  const ask = (): void => {
    onClose();
    duty.askForBackground();
  };
  return (
    <Dialog
      title={text.backgroundTitle}
      message={text.backgroundMessage}
      onClose={onClose}
      actions={<Button label={text.backgroundAllow} size="driver" onPress={ask} />}
    />
  );
}
