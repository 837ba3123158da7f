export const maintenance = {
  receipt: {
    noCamera: 'The camera is not allowed for this app. Allow it in the phone’s settings, or choose a photo.',
  },
};
