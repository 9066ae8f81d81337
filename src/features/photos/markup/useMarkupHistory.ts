import { useState } from 'react';
import type { Markup } from '../../../domain/photo/markup';

export interface MarkupHistory {
  markup: Markup;
  setMarkup: (markup: Markup) => void;
  undoEdit: () => void;
}

/** Undo continues past this session's edits, through the shapes of `savedMarkup`. */
export function useMarkupHistory(savedMarkup: Markup): MarkupHistory {
  const [history, setHistory] = useState(() =>
    savedMarkup.map((_shape, index) => savedMarkup.slice(0, index + 1)),
  );
  return {
    markup: history.at(-1) ?? [],
    setMarkup: (markup) => setHistory((versions) => [...versions, markup]),
    undoEdit: () => setHistory((versions) => versions.slice(0, -1)),
  };
}
