export const map = {
  chart: 'Chart, north up',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  refit: 'Refit',
  north: 'N',
  scale: 'Scale: {{distance}}',
  notDownloaded: 'Not downloaded',
  notForNavigation: 'Not for navigation',
  useGoogle: 'Show Google’s map',
  usePlot: 'Show the offline chart',
  googleFailed: 'Google’s map did not load, so this is the offline chart.',
  crashed: 'The chart could not be drawn. Alarms and readings are not affected.',
};
