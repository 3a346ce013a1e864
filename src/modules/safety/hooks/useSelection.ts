import { useState } from 'react';

interface Selection<Item> {
  /** Stays set after `close`, so that a sheet or dialog keeps its text while it animates out. */
  item: Item | null;
  isOpen: boolean;
  open: (item: Item) => void;
  close: () => void;
}

/** The list item that a sheet or dialog is about. */
export function useSelection<Item>(): Selection<Item> {
  const [item, setItem] = useState<Item | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  return {
    item,
    isOpen,
    open: (selectedItem) => {
      setItem(selectedItem);
      setIsOpen(true);
    },
    close: () => setIsOpen(false),
  };
}
