import { PNG } from 'pngjs';

const colourOf = ({ z, x, y }) => [
  60 + ((z * 37) % 120),
  110 + ((x * 53) % 110),
  140 + ((y * 29) % 100),
  255,
];

/** A PNG in a colour of its own, so that a tile in the wrong place shows. */
export function pictureFor(tile, px = 8) {
  const png = new PNG({ width: px, height: px });
  png.data.fill(Buffer.from(colourOf(tile)));
  return PNG.sync.write(png);
}

// Only the framing of these two is real, which is all that the app reads.
export const JPEG = Buffer.from('\xff\xd8\xff\xe0..JFIF..\xff\xd9', 'latin1');
export const WEBP = Buffer.from('RIFF\x0c\0\0\0WEBPVP8 \0\0\0\0', 'latin1');
export const ERROR_PAGE = Buffer.from('<!doctype html><title>Sign in to Marina Wi-Fi</title>');

/** Every tile of a block, as `{ z, x, y }`. */
export const block = (z, x, y, columns, rows = columns) =>
  Array.from({ length: columns * rows }, (_, i) => ({
    z,
    x: x + (i % columns),
    y: y + Math.floor(i / columns),
  }));

/** The tile that an address ending in `{z}/{x}/{y}.png` asks for. */
export function tileIn(url) {
  const [z, x, y] = /(\d+)\/(\d+)\/(\d+)\.png/.exec(url).slice(1).map(Number);
  return { z, x, y };
}

/**
 * The bytes of an MBTiles file, made with sql.js. Like many real ones it has no index, and with `view` its `tiles`
 * is a view. A tile's `data` is its own picture unless given.
 */
export function mbtilesOf(sqlJs, tiles, { metadata, view = false, rowsFromNorth = false } = {}) {
  const db = new sqlJs.Database();
  db.run(
    view
      ? `CREATE TABLE map (zoom_level, tile_column, tile_row, id); CREATE TABLE images (id INTEGER PRIMARY KEY, tile_data);
         CREATE VIEW tiles AS SELECT zoom_level, tile_column, tile_row, tile_data FROM map JOIN images USING (id)`
      : 'CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)',
  );
  db.run('BEGIN');
  tiles.forEach(({ z, x, y, data = pictureFor({ z, x, y }) }, id) => {
    const row = rowsFromNorth ? y : 2 ** z - 1 - y;
    db.run(`INSERT INTO ${view ? 'map' : 'tiles'} VALUES (?, ?, ?, ?)`, [z, x, row, view ? id : data]);
    if (view) db.run('INSERT INTO images VALUES (?, ?)', [id, data]);
  });
  if (metadata) db.run('CREATE TABLE metadata (name, value)');
  for (const entry of Object.entries(metadata ?? {})) db.run('INSERT INTO metadata VALUES (?, ?)', entry);
  db.run('COMMIT');
  const bytes = Buffer.from(db.export());
  db.close();
  return bytes;
}
