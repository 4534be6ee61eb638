import { letterNames } from './letters';
import { phonemeTag } from './phonemes';
import { pronunciations } from './pronunciations';

const SPELLED = /^(-?([^aeiouäöü-]+|.|äu|eu|ie|e[lnt]|est|ig)|-er)$/;

function sayWord(printed: string): string {
  const word = printed.toLowerCase();
  const bare = word.replace(/-/g, '');
  if (bare in pronunciations) {
    return phonemeTag(pronunciations[bare]);
  }
  return SPELLED.test(word)
    ? [...bare].map(letter => phonemeTag(letterNames[letter])).join(' ')
    : printed.replace(/-/g, '');
}

export function spokenForm(printed: string): string {
  return printed
    .replace(/[„“‚‘"]/g, '')
    .replace(/\+/g, ' und ')
    .replace(/ ?→/g, ',')
    .replace(/-?[a-zäöüß]+-?/gi, sayWord);
}
