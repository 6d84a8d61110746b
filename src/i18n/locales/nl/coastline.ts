import type { Translation } from '../../Translation';
import type { coastline as english } from '../en/coastline';

export const coastline: Translation<typeof english> = {
  attribution: '© OpenStreetMap-bijdragers',
  zoomIn: 'Inzoomen',
  zoomOut: 'Uitzoomen',
  pinDrop: {
    title: 'Plaats de speld',
    hint: 'Schuif de kaart onder de speld.',
    confirm: 'Deze positie gebruiken',
  },
};
