import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../ui/button.tsx';
import { useBreakpoints } from '../../ui/theme.ts';

/** A secondary console button: dense on a desktop, and a full touch target on smaller screens. */
export function ActionButton(props: Omit<ButtonProps, 'size'>): ReactNode {
  const { isDesktop } = useBreakpoints();
  return <Button variant="outline" size={isDesktop ? 'desktopSmall' : 'desktop'} {...props} />;
}
