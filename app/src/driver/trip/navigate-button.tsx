import type { LatLng } from '@resort-taxi/domain/geo.ts';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useText } from '../../text/language.tsx';
import { Button, type ButtonProps } from '../../ui/button.tsx';
import { useToast } from '../../ui/toast.tsx';
import { directionsUrl } from './directions-url.ts';
import { driverTripText } from './text.ts';

interface NavigateButtonProps extends Pick<ButtonProps, 'variant' | 'size'> {
  to: LatLng;
}

export function NavigateButton({
  to,
  variant = 'secondary',
  size,
}: NavigateButtonProps): ReactNode {
  const text = useText(driverTripText);
  const toast = useToast();
  const openMapsApp = (): void =>
    void Linking.openURL(directionsUrl(to)).catch(() => toast(text.noMapsApp));
  return (
    <Button
      label={text.navigate}
      variant={variant}
      size={size}
      icon={Navigation}
      onPress={openMapsApp}
    />
  );
}
