import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { phone } from '../phone';

export async function shareAsync(uri, { mimeType }) {
  const path = fileURLToPath(uri);
  phone.shared.push({ name: basename(path), mime: mimeType, text: readFileSync(path, 'utf8') });
}
