import { readFileSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { BLANK, PAUSE, nameOf } from '../../src/content/speech';
import { allClips, outdatedClips, unusedFiles } from '../../tools/media/clips';
import { AUDIO_FOLDER, VIDEO_FOLDER } from '../../tools/media/folders';
import { INDEX_FILE, mediaIndexSource } from '../../tools/media/mediaIndex';
import { isCurrent } from '../../tools/media/mp3';
import { fingerprintOf } from '../../tools/media/recorder';
import { drawnOut } from '../../tools/media/speech/drawnOut';
import { sayIpa } from '../../tools/media/speech/phonemes';
import { pronunciations } from '../../tools/media/speech/pronunciations';
import { scriptOf } from '../../tools/media/speech/script';
import { spokenForm } from '../../tools/media/speech/spokenForm';
import { clipTexts } from '../../tools/media/speech/texts';
import { narrationTexts } from '../../tools/media/videos';

const MAX_MEDIA_BYTES = 45e6;
const BREAK_TAG = '<break time="90ms"/>';

function getDirectoryBytes(directory: string): number {
  return readdirSync(directory)
    .map(fileName => statSync(path.join(directory, fileName)).size)
    .reduce((totalBytes, fileBytes) => totalBytes + fileBytes, 0);
}

function getMarkup(text: string): string {
  return scriptOf(text)
    .map(step => ('say' in step ? step.say : ''))
    .join('');
}

function getSpeedLevels(text: string): number[] {
  const matches = getMarkup(text).matchAll(/<speed level="(\d+)">/g);
  return [...matches].map(([, speedLevel]) => Number(speedLevel));
}

describe('generated media (on failure, run `npm run media`)', () => {
  test('no clip is missing or stale', () => {
    expect(outdatedClips().map(clip => clip.name)).toEqual([]);
  });

  test('assets/audio contains no unused file', () => {
    expect(unusedFiles()).toEqual([]);
  });

  test('the media index of the phone build matches the files', () => {
    expect(readFileSync(INDEX_FILE, 'utf8')).toBe(mediaIndexSource());
  });
});

test('speech and video total at most 45 MB', () => {
  const totalBytes =
    getDirectoryBytes(AUDIO_FOLDER) + getDirectoryBytes(VIDEO_FOLDER);
  expect(totalBytes).toBeLessThanOrEqual(MAX_MEDIA_BYTES);
});

test('no two texts share a clip name', () => {
  const clipNames = clipTexts().map(nameOf);
  expect(new Set(clipNames).size).toBe(clipNames.length);
});

describe('isCurrent', () => {
  const [{ name, script }] = allClips();

  test('is false for a missing file', () => {
    expect(isCurrent('missing_clip', fingerprintOf(script))).toBe(false);
  });

  test('is false after the script changes', () => {
    const changedScript = [...script, { rest: 1 }];
    expect(isCurrent(name, fingerprintOf(changedScript))).toBe(false);
  });
});

describe('pronunciation overrides', () => {
  // X-SAMPA, as Pico receives it: " primary stress, % secondary stress, : long.
  test.each([
    ['Mond', '"mo:nt'],
    ['Kuchen', '"ku:x@n'],
    ['Fußball', '"fu:s.%bal'],
    ['Sonnenblume', '"zOn@n.%blu:m@'],
    ['Häuschen', '"hO_Ys.C@n'],
    ['Eisbär', '"?a_Is.%bE:6_^'],
    ['Turm', '"tU6_^m'],
    ['Hüte', '"hy:t@'],
    ['Hütte', '"hYt@'],
    ['Waldrand', '"valt.%Rant'],
  ])('%s has the phonemes %s', (word, expectedPhonemes) => {
    expect(spokenForm(word)).toBe(`<phoneme ph="\\${expectedPhonemes}"/>`);
  });

  test('a lower-case override also applies to the capitalised word', () => {
    expect(spokenForm('Malt')).toBe(sayIpa('ˈmaːlt'));
  });

  test('an exact-case key takes precedence', () => {
    expect(spokenForm('Weg weg')).toBe(sayIpa('ˈveːk ˈvɛk'));
  });

  test('an unsupported IPA symbol throws', () => {
    expect(() => sayIpa('ˈθɪŋ')).toThrow('"θ"');
  });

  test('every override is used by a clip or a video', () => {
    const markup = [...clipTexts(), ...narrationTexts()].map(getMarkup).join();
    const unusedWords = Object.keys(pronunciations).filter(
      word => !markup.includes(sayIpa(pronunciations[word])),
    );
    expect(unusedWords).toEqual([]);
  });

  test('every drawnOut entry is used by a clip', () => {
    const texts = new Set(clipTexts());
    const unusedTexts = Object.keys(drawnOut).filter(text => !texts.has(text));
    expect(unusedTexts).toEqual([]);
  });
});

describe('spokenForm', () => {
  test.each([
    ['v', 'ˈfaʊ'],
    ['ß', 'ɛsˈtsɛt'],
    ['ch', 'ˈtseː ˈhaː'],
    ['ie', 'ˈiː ˈeː'],
    ['eu', 'ˈeː ˈuː'],
    ['-el', 'ˈeː ˈɛl'],
    ['-er', 'ˈeː ˈɛ.r'],
    ['-en', 'ˈeː ˈɛn'],
    ['-st', 'ˈɛs ˈteː'],
  ])('spells %s as letter names', (text, expectedIpa) => {
    expect(spokenForm(text)).toBe(sayIpa(expectedIpa));
  });

  test.each([
    ['ver-', 'ˈfɛɐ̯'],
    ['vor-', 'ˈfoːɐ̯'],
    ['-chen', 'ˈçɛn'],
    ['-in', 'ˈɪn'],
  ])('pronounces %s as one stressed syllable', (text, expectedIpa) => {
    expect(spokenForm(text)).toBe(sayIpa(expectedIpa));
  });

  test('does not spell the pronouns "er" and "es"', () => {
    expect(spokenForm('er oder es')).toBe('er oder es');
  });

  test('adds "mit Pünktchen" to äu, to distinguish it from eu', () => {
    expect(spokenForm('äu')).toBe(
      `${sayIpa('ˈɛː ˈuː')} mit ${sayIpa('ˈpʏŋkt.çən')}`,
    );
  });

  test('inserts a break on both sides of a quoted word', () => {
    expect(spokenForm('Passt „der“ davor?')).toBe(
      `Passt ${BREAK_TAG} der ${BREAK_TAG} davor?`,
    );
  });

  test('replaces a plus sign with "und"', () => {
    expect(spokenForm('Haus + Tür')).toBe('Haus und Tür');
  });

  test('throws on an unsupported character', () => {
    expect(() => spokenForm('Haus & Tür')).toThrow('"&"');
  });
});

describe('scriptOf', () => {
  const sentence = 'Der Hund bellt.';
  const dictation = ['Hund', sentence, 'Hund'].join(PAUSE);

  test('separates the parts of a dictation with silence', () => {
    expect(scriptOf(dictation)).toEqual([
      { say: expect.stringContaining('>Hund<') },
      { rest: 0.8 },
      { say: expect.stringContaining(sentence) },
      { rest: 0.8 },
      { say: expect.stringContaining('>Hund<') },
    ]);
  });

  test('uses a lower speed for a dictation than for a sentence', () => {
    const [sentenceSpeed] = getSpeedLevels(sentence);
    expect(Math.max(...getSpeedLevels(dictation))).toBeLessThan(sentenceSpeed);
  });

  test('slows the stressed syllable of a drawnOut word', () => {
    const [stressedSpeed, unstressedSpeed] = getSpeedLevels('Kuchen');
    expect(stressedSpeed).toBeLessThan(unstressedSpeed);
  });

  test('replaces a blank with a tone', () => {
    expect(scriptOf(`Der ${BLANK} bellt.`)).toContainEqual({
      play: [expect.objectContaining({ hertz: 523 })],
    });
  });
});
