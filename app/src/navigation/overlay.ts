import { createContext, type ReactNode } from 'react';

/** What the entry wants drawn over every screen. */
export const OverlayContext = createContext<ReactNode>(null);
