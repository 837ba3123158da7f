const PICTURES = ['png', 'jpeg', 'webp'] as const;
type Picture = (typeof PICTURES)[number];
export type Content = Picture | 'nothing' | 'cutShort' | 'vector' | 'page' | 'unknown';

const latin1 = (bytes: Uint8Array) => Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');

/** From the end, since some writers pad a picture after its last marker. */
function holdsMarker(bytes: Uint8Array, marker: readonly number[]) {
  for (let at = bytes.length - marker.length; at >= 0; at -= 1)
    if (bytes[at] === marker[0] && marker.every((byte, i) => bytes[at + i] === byte)) return true;
  return false;
}

const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];
const JPEG_END = [0xff, 0xd9];
const riffLength = (bytes: Uint8Array) => 8 + new DataView(bytes.buffer, bytes.byteOffset).getUint32(4, true);

/** What a tile's bytes are. Names, headers and metadata all lie, and a broken picture crashes Android's map. */
export function contentOf(bytes: Uint8Array): Content {
  const head = latin1(bytes.subarray(0, 32));
  if (!head) return 'nothing';
  if (head.startsWith('\x89PNG\r\n\x1a\n')) return holdsMarker(bytes, PNG_END) ? 'png' : 'cutShort';
  if (head.startsWith('\xff\xd8\xff')) return holdsMarker(bytes, JPEG_END) ? 'jpeg' : 'cutShort';
  if (head.startsWith('RIFF') && head.startsWith('WEBP', 8))
    return bytes.length >= riffLength(bytes) ? 'webp' : 'cutShort';
  // Gzip, or a bare vector tile's first layer.
  if (head.startsWith('\x1f\x8b') || head.startsWith('\x1a')) return 'vector';
  return /^(\xef\xbb\xbf)?[\s -~]+$/.test(head) ? 'page' : 'unknown';
}

export const isPicture = (content: Content): content is Picture => PICTURES.includes(content as Picture);

export const dataUriOf = (bytes: Uint8Array) =>
  `data:image/${contentOf(bytes)};base64,${btoa(latin1(bytes))}`;

/** Equal for equal pictures (FNV-1a). */
export const fingerprintOf = (bytes: Uint8Array) =>
  bytes.reduce((hash, byte) => Math.imul(hash ^ byte, 0x01000193), 0x811c9dc5);
