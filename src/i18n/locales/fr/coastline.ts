import type { Translation } from '../../Translation';
import type { coastline as english } from '../en/coastline';

export const coastline: Translation<typeof english> = {
  attribution: '© les contributeurs d’OpenStreetMap',
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
  pinDrop: {
    title: 'Placer le repère',
    hint: 'Déplacez la carte sous le repère.',
    confirm: 'Utiliser cette position',
  },
};
