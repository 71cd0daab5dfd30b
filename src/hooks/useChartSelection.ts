import { useState } from 'react';

interface ChartSelection<Item> {
  selectedItem: Item | undefined;
  toggleItem: (item: Item) => void;
  isDimmed: (item: Item) => boolean;
}

/** The selection is held by key, so it survives a refresh that rebuilds `items`. */
export function useChartSelection<Item extends { key: string }>(
  items: Item[],
): ChartSelection<Item> {
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const selectedItem = items.find((item) => item.key === selectedKey);
  return {
    selectedItem,
    toggleItem: (item) => setSelectedKey(item === selectedItem ? null : item.key),
    isDimmed: (item) => selectedItem !== undefined && item !== selectedItem,
  };
}
