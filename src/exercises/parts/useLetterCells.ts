import { useFrame } from '../../components';
import { fontSizes } from '../../theme';

/** Spreads a word's letters over the row, each as wide as the row allows. */
export default function useLetterCells(count: number) {
  const { width, isRoomy } = useFrame();
  const cell = Math.min(Math.floor((width - 4) / count), isRoomy ? 72 : 52);
  return { cell, size: Math.max(fontSizes.word, Math.floor(cell * 0.85)) };
}
