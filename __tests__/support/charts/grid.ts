import range from 'lodash/range';
import { fromWorld, wrapColumn } from '../../../src/lib/tiles/mercator';

export function boundsOfTile({ z, x, y }) {
  const latOf = (row) => fromWorld({ x: 0, y: row / 2 ** z }).lat;
  const lonOf = (column) => (column / 2 ** z) * 360 - 180;
  return { north: latOf(y), south: latOf(y + 1), west: lonOf(x), east: lonOf(x + 1) };
}

export const tilesOf = ({ z, x, y, columns, rows }) =>
  range(y, y + rows).flatMap((row) =>
    range(x, x + columns).map((column) => ({ z, x: wrapColumn(column, z), y: row })),
  );
