import type { EdgeInsets } from 'react-native-safe-area-context';
import { MIN_TARGET, SIDE_PANEL_WIDTH, space } from './tokens.ts';

/** The sheet always leaves this much map under the top controls. */
const MIN_MAP_HEIGHTS = { map: 136, sheet: space.lg };
const LANDSCAPE_PANEL_WIDTH = 344;

export type FormFactor = 'portraitPhone' | 'landscapePhone' | 'large';

export interface MapLayoutOptions {
  /** Which one keeps its height when the screen is too short for both. */
  priority?: keyof typeof MIN_MAP_HEIGHTS;
  /** The top row is one button in this corner, so the map is framed beside it and not below it. */
  frameBeside?: 'left' | 'right';
}

interface Measurements {
  formFactor: FormFactor;
  safeArea: EdgeInsets;
  screenHeight: number;
  controlsHeight: number;
  sheetHeight: number;
}

export interface PanelFrame {
  top: number;
  left: number;
  width: number;
  /** Default: the height of its content. */
  height?: number;
}

interface MapLayout {
  controls: { top: number; left: number; right?: number; width?: number };
  /** Set if the sheet is beside the map. */
  panel?: PanelFrame;
  maxSheetHeight: number;
  /** How much of each edge of the map the sheet and the controls cover. */
  covered: EdgeInsets;
}

export function computeMapLayout(
  { formFactor, safeArea, screenHeight, controlsHeight, sheetHeight }: Measurements,
  { priority = 'map', frameBeside }: MapLayoutOptions,
): MapLayout {
  const margins = {
    top: safeArea.top + space.md,
    left: safeArea.left + space.lg,
    right: safeArea.right + space.lg,
  };
  const controlsBottom = margins.top + controlsHeight;
  const panelBottom = screenHeight - safeArea.bottom - space.md;

  if (formFactor === 'large') {
    const panel = { top: controlsBottom + space.md, left: margins.left, width: SIDE_PANEL_WIDTH };
    return {
      controls: { ...panel, top: margins.top },
      panel,
      maxSheetHeight: panelBottom - panel.top,
      covered: { ...safeArea, left: panel.left + panel.width },
    };
  }

  if (formFactor === 'landscapePhone') {
    // A fixed height keeps the main action at the same position on every screen.
    const height = panelBottom - margins.top;
    const panel = { top: margins.top, left: margins.left, width: LANDSCAPE_PANEL_WIDTH, height };
    const panelRight = panel.left + panel.width;
    return {
      controls: { ...margins, left: panelRight + space.sm },
      panel,
      maxSheetHeight: height,
      covered: { ...safeArea, top: controlsBottom, left: panelRight },
    };
  }

  const hasBanner = Math.round(controlsHeight) > MIN_TARGET;
  const coveredByControls =
    frameBeside && !hasBanner
      ? { [frameBeside]: margins[frameBeside] + MIN_TARGET }
      : { top: controlsBottom };
  return {
    controls: margins,
    maxSheetHeight: screenHeight - controlsBottom - MIN_MAP_HEIGHTS[priority],
    covered: { ...safeArea, ...coveredByControls, bottom: sheetHeight },
  };
}
