import type { ReactNode } from 'react';
import { Modal as NativeModal, type ModalProps } from 'react-native';

/** Extends under Android's system bars, and rotates on iOS, where the default is portrait only. */
export function Modal(props: ModalProps): ReactNode {
  return (
    <NativeModal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...props}
    />
  );
}
