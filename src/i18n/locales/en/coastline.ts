export const coastline = {
  attribution: '© OpenStreetMap contributors',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  pinDrop: {
    title: 'Place the pin',
    hint: 'Move the chart under the pin.',
    confirm: 'Use this position',
  },
};
