import type { Word } from '../types';
import adjectives from './adjectives';
import moreA from './moreA';
import moreB from './moreB';
import moreC from './moreC';
import nouns from './nouns';
import verbs from './verbs';

export function allWords(): Word[] {
  return [moreC(), moreB(), nouns(), verbs(), adjectives(), moreA()].flat(2);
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
