import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { TileSource } from '../lib/tiles/tileSource';
import { findPicture, type Cell, type Picture } from './cells';
import type { TileLayer } from './scene';

/** A layer's picture of a cell: null when it has none, undefined until it has answered. */
type Pictures = (layer: TileLayer, cell: Cell) => Picture | null | undefined;

const keyOf = (layer: TileLayer, cell: Cell) => `${layer.id} ${cell.key}`;

/** Asks each layer once about each cell, and forgets cells that have left. An old answer stands until a new one comes. */
export function usePictures(layers: readonly TileLayer[], cells: readonly Cell[]): Pictures {
  const asked = useRef(new Map<string, TileSource>());
  const [answers, setAnswers] = useState<ReadonlyMap<string, Picture | null>>(new Map());

  const ask = useEffectEvent(async (layer: TileLayer, cell: Cell) => {
    const key = keyOf(layer, cell);
    // A tile that cannot be read is shown as one that is not there.
    const picture = await findPicture(layer.source, cell).catch(() => null);
    const wanted = asked.current;
    if (wanted.get(key) !== layer.source) return;
    setAnswers((known) => new Map([...known].filter(([kept]) => wanted.has(kept))).set(key, picture));
  });

  useEffect(() => {
    const before = asked.current;
    asked.current = new Map();
    for (const layer of layers)
      for (const cell of cells) {
        asked.current.set(keyOf(layer, cell), layer.source);
        if (before.get(keyOf(layer, cell)) !== layer.source) void ask(layer, cell);
      }
  }, [layers, cells]);

  return useMemo(() => (layer, cell) => answers.get(keyOf(layer, cell)), [answers]);
}
