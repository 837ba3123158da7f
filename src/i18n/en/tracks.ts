export const tracks = {
  title: 'Tracks',
  usualName: 'Track of {{moment}}',
  record: 'Record track',
  stop: 'Stop track',
  recording: 'Recording',
  waiting: 'Waiting for GPS',
  stopping: { title: 'Stop recording this track?', yes: 'Stop and save', no: 'Keep recording' },
  saved: 'Track saved: {{miles}}',
  needsLocation: 'A track needs the phone’s precise location.',
  notSaving: 'The track is not being saved, and will have a gap. {{cause}}',
  notInBackground:
    'The phone would not start GPS in the background. Keep the app open, or the track will have a gap.',
  none: {
    title: 'No tracks yet',
    text: 'Tap “Record track” as you cast off. It goes on with the phone locked.',
  },
  rename: 'Rename',
  share: 'Share as GPX',
  sharing: 'Writing the GPX file…',
  delete: 'Delete track',
  deleteQuestion: 'Delete this track?',
  deleteText: '“{{name}}” will be gone for good.',
};
