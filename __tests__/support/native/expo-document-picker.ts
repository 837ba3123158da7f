import { writeFileSync } from 'node:fs';
import { phone } from '../phone';
import { File, Paths } from './expo-file-system';

/** What the skipper will choose in the next picker. Gives the path of the copy that the system leaves in the cache. */
export function willPick(name, content, mimeType) {
  const { path, uri } = new File(Paths.cache, `picked-${(phone.picks = (phone.picks ?? 0) + 1)}`);
  writeFileSync(path, content);
  phone.nextPick = { uri, name, fileName: name, mimeType };
  return path;
}

/** With nothing chosen, the skipper backs out. */
export async function getDocumentAsync() {
  const asset = phone.nextPick;
  phone.nextPick = null;
  return { canceled: !asset, assets: asset ? [asset] : null };
}
