export const settings = {
  night: {
    title: 'Night mode',
    about: 'Red on black, to keep your night vision',
    on: 'Turn night mode on',
    off: 'Turn night mode off',
  },
  theme: { title: 'Day theme', system: 'Same as phone', light: 'Light', dark: 'Dark' },
  units: {
    title: 'Units',
    length: 'Lengths and depths',
    pressure: 'Pressure',
    m: 'Metres',
    ft: 'Feet',
    hPa: 'Hectopascals',
    inHg: 'Inches of mercury',
    speed: 'Speeds are always in knots, and distances run in nautical miles.',
  },
  alarms: {
    title: 'Alarm sounds',
    summary: 'Anchor: {{anchor}} · Watch timer: {{timer}}',
    anchor: 'Anchor watch',
    timer: 'Watch timer',
    timerSound: 'Watch timer sound',
    testTimer: 'Test the timer sound',
  },
  storm: {
    title: 'Storm threshold',
    summary: 'A fall of {{drop}} in 3 h',
    field: 'Fall in 3 h',
    hint: 'You are warned when the pressure falls by this much or more. The usual figure is {{usual}}.',
  },
  about: {
    title: 'About',
    summary: 'What is stored, credits and licences',
    version: 'Version {{version}}',
    stored: 'What is stored',
    storedText:
      'Your boat profile and contact details, anchorages and their trails, logbook, tracks, pressure readings, safety gear, maintenance records and receipts, charts and settings are kept on this phone. There is no account and no analytics.',
    sentText:
      'The app sends nothing but what you choose to share, and requests for chart tiles. Those go to the chart sources in use, and to Google when its map is shown, and tell them which waters you are looking at.',
    backupText:
      'Your phone’s own backup, to iCloud or Google, may hold a copy of these records. You can turn that off in the phone’s settings. Removing the app deletes them from the phone.',
    credits: 'Data credits',
    credit: {
      tides: {
        name: 'Tides',
        text: 'Harmonic constituents from TICON-4 (Hart-Davis, Dettmering and Seitz; CC BY 4.0) and from NOAA (public domain), by way of the Neaps tide database, selected and repacked for this app. Each port shows its own source. The predictions are not official.',
      },
      coast: {
        name: 'Overview coastline',
        text: '© OpenStreetMap contributors (openstreetmap.org/copyright), under the Open Database Licence (ODbL), by way of geo-maps. Not for navigation.',
      },
      depths: {
        name: 'Overview depths',
        text: 'ETOPO5, NOAA National Geophysical Data Center (public domain). Not for navigation.',
      },
      safety: {
        name: 'Safety lists',
        text: 'Summarised from French Division 240 (Légifrance, Licence Ouverte 2.0). Ticking them does not make a boat compliant.',
      },
      type: {
        name: 'Type and icons',
        text: 'Inter (SIL Open Font Licence 1.1) and Google’s Material Icons (Apache 2.0).',
      },
    },
    licences: 'Licences',
    licencesSummary: 'The open-source software in this app',
    noLicenceText: 'This package names its licence, {{licence}}, and ships no copy of it.',
  },
  support: {
    title: 'Write to support',
    noMailApp: 'No mail app could be opened. Write to {{address}}.',
    subject: '{{app}} {{version}}',
    name: 'Name: {{value}}',
    email: 'E-mail: {{value}}',
    boat: 'Boat: {{value}}',
  },
};
