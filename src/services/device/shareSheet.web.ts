import type { ShareSheet } from './shareSheet';

export const shareSheet: ShareSheet = {
  text: (text, offered) =>
    shareSheet.file(URL.createObjectURL(new Blob([text], { type: offered.mime })), offered),
  file: async (href, { name }) =>
    Object.assign(document.createElement('a'), { href, download: name }).click(),
};
