import without from 'lodash/without';
import { useEffect, useId } from 'react';
import { create } from 'zustand';

// A sheet is no native modal, so what lies under it must be hidden from screen readers by hand.

const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

export const useTopSheet = () => useOpenSheets(({ ids }) => ids.at(-1));

/** Counts a sheet as open while it is mounted. True while a later one covers it. */
export function useSheetCovered() {
  const id = useId();
  useEffect(() => {
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: without(ids, id) }));
  }, [id]);
  return useOpenSheets(({ ids }) => ids.slice(0, -1).includes(id));
}
