import { catalogue } from '@resort-taxi/domain/language.ts';

export const mapText = catalogue({
  en: {
    recentre: 'Recentre the map',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    credits: 'Map credits',
  },
  fr: {
    recentre: 'Recentrer la carte',
    zoomIn: 'Zoom avant',
    zoomOut: 'Zoom arrière',
    credits: 'Sources de la carte',
  },
});
