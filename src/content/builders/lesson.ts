import { parseBlocks } from '../blocks';
import { PAUSE } from '../speech';
import type { Reason, Word } from '../types';
import { findWord, wordOf } from '../words';

/** What a run of like tasks has in common. */
export type Lesson = {
  prompt: string;
  hint: string;
  /** Words and sentences can be heard. */
  spoken?: boolean;
  /**
   * Help's worked example: per step a sentence and its words in block notation.
   * A lesson with one is taught in depth: all is spoken, and it ends in blocks.
   */
  example?: [text: string, words: string][];
};

/** What one task has beyond its lesson. */
export type Extras = {
  prompt?: string;
  hint?: string;
  clue?: string;
  /** In place of the word's own picture; null for none. */
  picture?: string | null;
  /** The words to end on, in place of the answer. */
  words?: string[];
  /** The line to end on, in place of the answer: 'Hunde – Hund'. */
  summary?: string;
  reasons?: Record<string, Reason>;
};

/** Wrong options, with their reasons where the lesson is in depth. */
export type Wrong = string[] | Record<string, Reason>;

export function textsOf(wrong: Wrong): string[] {
  return Array.isArray(wrong) ? wrong : Object.keys(wrong);
}

export function reasonsOf(wrong: Wrong): Record<string, Reason> {
  return Array.isArray(wrong) ? {} : wrong;
}

export function isSpoken(lesson: Lesson): boolean {
  return lesson.spoken ?? Boolean(lesson.example);
}

export function knownWords(texts: string[]): Word[] {
  return texts.flatMap(text => findWord(text) ?? []);
}

type Subject = {
  words: Word[];
  summary: string;
  picture?: string;
  /** What is said after the clue, if the lesson is spoken. */
  speech?: string;
  reasons?: Record<string, Reason>;
};

/** The fields that every type of task has. */
export function commonFields(lesson: Lesson, extras: Extras, subject: Subject) {
  const speech = [extras.clue, subject.speech].filter(Boolean).join(PAUSE);
  const { picture = subject.picture } = extras;
  return {
    prompt: extras.prompt ?? lesson.prompt,
    hint: extras.hint ?? lesson.hint,
    clue: extras.clue ?? null,
    picture: picture ?? null,
    speech: (isSpoken(lesson) && speech) || null,
    reasons: { ...subject.reasons, ...extras.reasons },
    words: extras.words?.map(wordOf) ?? subject.words,
    summary: extras.summary ?? subject.summary,
    example:
      lesson.example?.map(([text, words]) => ({
        text,
        words: words.split(' ').map(parseBlocks),
      })) ?? null,
  };
}
