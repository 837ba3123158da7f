import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** `name` comes from `fileNameFor`, never straight from the skipper. */
type Offered = { name: string; mime: string };

export type ShareSheet = {
  text: (text: string, offered: Offered) => Promise<void>;
  file: (uri: string, offered: Offered) => Promise<void>;
};

async function offer({ name, mime }: Offered, fill: (copy: File) => unknown) {
  const copy = new File(Paths.cache, name);
  await fill(copy);
  await shareAsync(copy.uri, { mimeType: mime, dialogTitle: name });
}

export const shareSheet: ShareSheet = {
  text: (text, offered) => offer(offered, (copy) => copy.write(text)),
  file: (uri, offered) => offer(offered, (copy) => new File(uri).copy(copy, { overwrite: true })),
};
