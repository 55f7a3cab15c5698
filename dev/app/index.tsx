import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { SIDE_BY_SIDE_PATH } from '../contract.ts';
import { createDevApp } from './dev-app.tsx';
import { SideBySidePage } from './side-by-side/page.tsx';

const isSideBySide = Platform.OS === 'web' && location.pathname.startsWith(SIDE_BY_SIDE_PATH);

registerRootComponent(isSideBySide ? SideBySidePage : createDevApp());
