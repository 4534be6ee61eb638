import { readFileSync, readdirSync, statSync } from 'node:fs';

import { topicById, topics } from '../../src/content/topics';
import { VIDEO_FOLDER } from '../../tools/media/folders';
import { say, swing } from '../../tools/media/videos/lines';
import { scripts } from '../../tools/media/videos/scripts';
import { transition } from '../../tools/media/videos/stage/motion';
import { surround, words } from '../../tools/media/videos/stage/scenes';
import { SIDE, edgesOf } from '../../tools/media/videos/stage/sprite';
import { fileOf, isUpToDate, stampOf } from '../../tools/media/videos/stamp';

function secondsOf(file) {
  const mp4 = readFileSync(file);
  const header = mp4.indexOf('mvhd');
  return mp4.readUInt32BE(header + 20) / mp4.readUInt32BE(header + 16);
}

const ofShape = (sprites, shape) =>
  sprites.filter(({ look }) => look.shape === shape);

function isInside(sprite, area) {
  const [inner, outer] = [edgesOf([sprite]), edgesOf([area])];
  return (
    inner.left >= outer.left &&
    inner.right <= outer.right &&
    inner.top >= outer.top &&
    inner.bottom <= outer.bottom
  );
}

function reading(poses) {
  return ofShape(poses, 'text')
    .filter(({ opacity = 1 }) => opacity > 0.5)
    .sort((a, b) => a.x - b.x)
    .map(({ look }) => look.text)
    .join('');
}

describe.each(topics)('the video on $id', topic => {
  const lines = scripts[topic.id];

  test('is made from its present script (else run `npm run media`)', () => {
    expect(isUpToDate(topic)).toBe(true);
  });

  test('has the length of its kind', () => {
    const [least, most] = topic.strategyId === 'blocks' ? [60, 90] : [30, 45];
    expect(secondsOf(fileOf(topic))).toBeGreaterThanOrEqual(least);
    expect(secondsOf(fileOf(topic))).toBeLessThanOrEqual(most);
  });

  test('keeps its words on their cards and its captions below them', () => {
    const strays = lines
      .flatMap(line => line.cues)
      .flatMap(({ scene }) =>
        ofShape(scene, 'text').filter(
          text => !ofShape(scene, 'panel').some(card => isInside(text, card)),
        ),
      );
    expect(strays).toEqual([]);

    const card = edgesOf(words());
    const misplaced = lines
      .flatMap(line => ofShape(surround(topic.title, line.caption), 'text'))
      .filter(text => {
        const { top, right, bottom } = edgesOf([text]);
        const coversCard = bottom > card.top && top < card.bottom;
        return coversCard || Math.max(right, bottom) > SIDE;
      });
    expect(misplaced).toEqual([]);
  });
});

test('the folder holds the topics’ videos alone, in 11 MB', () => {
  expect(readdirSync(VIDEO_FOLDER).sort()).toEqual(
    topics.map(topic => `${topic.videoFile}.mp4`).sort(),
  );
  const sizes = topics.map(topic => statSync(fileOf(topic)).size);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(11e6);
});

test('a swung word has one arc for each spoken syllable', () => {
  const swung = Object.values(scripts)
    .flat()
    .filter(line => line.syllables.length > 0);
  expect(swung).not.toEqual([]);
  expect(
    swung.map(line => [
      line.caption,
      ofShape(line.cues.at(-1).scene, 'arc').length,
    ]),
  ).toEqual(swung.map(line => [line.caption, line.syllables.length]));
});

test('a caption hides the letter that is asked for, and the voice says it', () => {
  expect(say('Der ^Hun[d] bellt.', words('Hun[d]'))).toMatchObject({
    caption: 'Der Hun_ bellt.',
    speech: 'Der Hund bellt.',
    cues: [{ speechLeft: 'Hund bellt.' }],
  });
});

test('two nouns close up, and the second loses its capital', () => {
  const joining = transition(words('+Haus +Tür'), words('Haus+tür'));
  expect(reading(joining.at(0))).toBe('HausTür');

  const joined = joining.at(joining.seconds);
  const [first, second] = ofShape(joined, 'block').map(it => edgesOf([it]));
  expect(reading(joined)).toBe('Haustür');
  expect(second.left - first.right).toBeLessThan(3);
});

test('the stamp follows the text, the cues, the scenes and the sounds', () => {
  const stamps = [
    swing('^Mach mit: ^Esel.', 'eː.zəl', words('Esel'), words('E·sel')),
    swing('^Sprich mit: ^Esel.', 'eː.zəl', words('Esel'), words('E·sel')),
    swing('Mach ^mit: ^Esel.', 'eː.zəl', words('Esel'), words('E·sel')),
    swing('^Mach mit: ^Esel.', 'eː.zəl', words('Esel'), words('{E}·sel')),
    swing('^Mach mit: ^Esel.', 'eː.zɛl', words('Esel'), words('E·sel')),
  ].map(line => stampOf(topicById.syllables.title, [line]));
  expect(new Set(stamps).size).toBe(stamps.length);
});
