import { createElement, use, type ComponentType } from 'react';

type Screens = typeof import('./screens.ts');

let screens: Promise<Screens> | undefined;

// One import for the whole console. Expo moves any module that two lazy chunks share into a common
// chunk, which every rider's browser loads.
function loadScreens(): Promise<Screens> {
  screens ??= import('./screens.ts');
  return screens;
}

/** The only export of this directory that code outside it may import. */
export function createLazyScreen(name: keyof Screens): ComponentType {
  return function LazyScreen() {
    return createElement(use(loadScreens())[name]);
  };
}
