import type { Word } from '../types';
import adjectives from './adjectives';
import compoundNouns from './compoundNouns';
import derivedNouns from './derivedNouns';
import nouns from './nouns';
import prefixedVerbs from './prefixedVerbs';
import verbs from './verbs';

export function allWords(): Word[] {
  return [
    nouns(),
    compoundNouns(),
    derivedNouns(),
    verbs(),
    prefixedVerbs(),
    adjectives(),
  ].flat(2);
}

let wordsByText: Map<string, Word> | undefined;

export function findWord(text: string): Word | undefined {
  wordsByText ??= new Map(allWords().map(entry => [entry.text, entry]));
  return wordsByText.get(text);
}

export function wordOf(text: string): Word {
  const word = findWord(text);
  if (!word) {
    throw new Error(`"${text}" is missing from src/content/words`);
  }
  return word;
}
