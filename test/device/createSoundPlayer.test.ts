import { createSoundPlayer } from '../../src/device/createSoundPlayer';

function setUp() {
  const clips = [];
  const player = createSoundPlayer(
    (uri, onDone) => {
      const clip = { uri, onDone, alive: true };
      clips.push(clip);
      if (uri === 'failsAtOnce') {
        end(uri, false);
      }
      return () => (clip.alive = false);
    },
    async () => false,
  );
  function end(uri, played = true) {
    const clip = clips.find(each => each.uri === uri);
    clip.alive = false;
    clip.onDone(played);
  }
  const alive = () => clips.filter(clip => clip.alive).map(clip => clip.uri);
  return { player, end, alive };
}

test('clips play in turn', () => {
  const { player, end, alive } = setUp();
  player.speak(['word', 'sentence']);
  expect(alive()).toEqual(['word']);
  end('word');
  expect(alive()).toEqual(['sentence']);
  end('sentence');
  expect(alive()).toEqual([]);
});

test('new speech replaces the old, whose late end changes nothing', () => {
  const { player, end, alive } = setUp();
  const report = jest.fn();
  player.speak(['old', 'oldNext'], report);
  player.speak(['new']);
  end('old', false);
  expect(alive()).toEqual(['new']);
  expect(report).not.toHaveBeenCalled();
});

test('a clip that ends twice skips nothing', () => {
  const { player, end, alive } = setUp();
  player.speak(['a', 'b', 'c']);
  end('a');
  end('a');
  expect(alive()).toEqual(['b']);
});

test('unplayable clips are reported and skipped, and the rest can be stopped', () => {
  const { player, end, alive } = setUp();
  const report = jest.fn();
  player.speak(['corrupt', 'failsAtOnce', 'good'], report);
  end('corrupt', false);
  expect(report.mock.calls).toEqual([['corrupt'], ['failsAtOnce']]);
  expect(alive()).toEqual(['good']);
  player.stop();
  expect(alive()).toEqual([]);
});

test('speech that a report starts is not replaced by the old rest', () => {
  const { player, end, alive } = setUp();
  player.speak(['corrupt', 'rest'], () => player.speak(['instead']));
  end('corrupt', false);
  expect(alive()).toEqual(['instead']);
});

test('one effect plays beside the voice, and stop ends both', () => {
  const { player, alive } = setUp();
  player.speak(['voice']);
  player.playEffect('right');
  player.playEffect('stars');
  expect(alive()).toEqual(['voice', 'stars']);
  player.stop();
  expect(alive()).toEqual([]);
});
