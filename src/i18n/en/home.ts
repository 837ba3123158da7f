export const home = {
  module: {
    Chart: { name: 'Chart', about: 'Position, layers and tracks' },
    Logbook: { name: 'Logbook', about: 'Passages and log entries' },
    Tides: { name: 'Tides', about: 'High and low water, and the curve' },
    WatchTimer: { name: 'Watch timer', about: 'A reminder to look around' },
    Barometer: { name: 'Barometer', about: 'Pressure trend and storm warning' },
    Safety: { name: 'Safety gear', about: 'Checklists and expiry dates' },
    Maintenance: { name: 'Maintenance', about: 'Tasks, engine hours and receipts' },
    Anchorages: { name: 'Past anchorages', about: 'Each stay, with its trail' },
    Tracks: { name: 'Tracks', about: 'Where you sailed, and how far' },
    ChartAreas: { name: 'Chart areas', about: 'Download charts for use offline' },
    ChartSources: { name: 'Chart sources', about: 'Where seamarks and depths come from' },
    BoatProfile: { name: 'Boat profile', about: 'For the anchor watch and the MAYDAY call' },
    Settings: { name: 'Settings', about: 'Theme, units and alarms' },
  },
};
