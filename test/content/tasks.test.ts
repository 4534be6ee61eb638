import { setsOf } from '../../src/content/catalogue';
import { PAUSE, piecesOf } from '../../src/content/speech';
import { topics } from '../../src/content/topics';
import { GAP } from '../../src/content/types';
import { rulesOf } from '../../src/rules/answers';
import { isTyped } from '../../src/rules/mistakes';

const textsOf = pieces => pieces.map(piece => piece.text);
const hasTwins = list => new Set(list).size < list.length;
const isCapital = text => /^[A-ZÄÖÜ]/.test(text);
const wrongOptions = task =>
  textsOf(task.payload.options ?? []).filter(
    text => !task.solution.includes(text),
  );

describe.each(topics)('topic $id', topic => {
  const inDepth = topic.strategyId === 'blocks';
  const sets = () => setsOf(topic.id);
  const rounds = () => sets().flatMap(set => set.rounds);
  /** The tasks, of some types or of all, that break a ruling. */
  const breaking = (isBroken, ...types) =>
    rounds()
      .flat()
      .filter(
        task => (!types.length || types.includes(task.type)) && isBroken(task),
      )
      .map(task => `${task.setNo}: ${task.summary}`);

  test('has five titled sets of eight tasks a round, in three types or more', () => {
    expect(sets().map(set => set.rounds.map(round => round.length))).toEqual(
      Array(5).fill(inDepth ? [8, 8] : [8]),
    );
    expect(new Set(sets().map(set => set.title)).size).toBe(5);
    expect(
      new Set(
        rounds()
          .flat()
          .map(task => task.type),
      ).size,
    ).toBeGreaterThanOrEqual(3);
  });

  test('a round has at most two types, each in one run', () => {
    const changes = rounds().map(
      round =>
        round.filter(
          (task, index) => index && task.type !== round[index - 1].type,
        ).length,
    );
    expect(Math.max(...changes)).toBeLessThanOrEqual(1);
  });

  test('each solution passes, and an untouched task cannot be checked', () => {
    expect(
      breaking(task => {
        const rules = rulesOf(task);
        const solved = rules.solved(task);
        return (
          !rules.isComplete(task, solved) ||
          !rules.isRight(task, solved) ||
          rules.isComplete(task, rules.empty(task))
        );
      }),
    ).toEqual([]);
  });

  test('a choice has two to four options, and each wrong one fails', () => {
    expect(
      breaking(
        task =>
          !isTyped(task) &&
          (task.payload.options.length > 4 ||
            hasTwins(textsOf(task.payload.options)) ||
            wrongOptions(task).length === 0 ||
            wrongOptions(task).some(text => rulesOf(task).isRight(task, text))),
        'chooseSpelling',
        'fillGap',
        'relatedWord',
      ),
    ).toEqual([]);
  });

  test('no answer wins more than two thirds of the choices that offer it', () => {
    const favourites = rounds().flatMap(round => {
      const choices = round.filter(task => task.payload.options);
      return textsOf(choices.flatMap(task => task.payload.options)).filter(
        text => {
          const offered = choices.filter(task =>
            textsOf(task.payload.options).includes(text),
          );
          const won = offered.filter(task => task.solution.includes(text));
          return offered.length >= 3 && won.length / offered.length > 2 / 3;
        },
      );
    });
    expect(favourites).toEqual([]);
  });

  test('a dictation is word, sentence, word, and its gap is not at the start', () => {
    expect(
      breaking(({ payload: { line }, solution, speech, clue }) => {
        const sentence = line.replace(GAP, solution);
        const sentences = clue ? [sentence, clue] : [sentence];
        return (
          speech !== [solution, ...sentences, solution].join(PAUSE) ||
          !/^[A-ZÄÖÜ]\S* .*[.?!]$/.test(line) ||
          line
            .split(/[ .,?!]/)
            .some(word => word.toLowerCase() === solution.toLowerCase())
        );
      }, 'listenWrite'),
    ).toEqual([]);
  });

  test('a sentence starts with a gap only where case is the point', () => {
    expect(
      breaking(({ payload }) => {
        const startsWithGap = /(^|[.?!] )_.*[.?!]$/.test(payload.line ?? '');
        return (
          startsWithGap &&
          !hasTwins(
            textsOf(payload.options ?? []).map(text => text.toLowerCase()),
          )
        );
      }),
    ).toEqual([]);
  });

  test('a sort has three or four different words and fills two or three baskets', () => {
    expect(
      breaking(
        ({ payload: { words, baskets }, solution }) =>
          ![3, 4].includes(words.length) ||
          hasTwins(textsOf(words)) ||
          ![2, 3].includes(baskets.length) ||
          new Set(Object.values(solution)).size !== baskets.length,
        'sort',
      ),
    ).toEqual([]);
  });

  test('a matching task has three or four pairs and no two equal forms', () => {
    expect(
      breaking(
        task =>
          ![3, 4].includes(task.payload.left.length) ||
          hasTwins(textsOf(piecesOf(task))),
        'matchPairs',
      ),
    ).toEqual([]);
  });

  test('neither a capital nor a shape solves a tile task', () => {
    expect(
      breaking(
        ({ payload: { tiles } }) =>
          tiles.length < 3 ||
          tiles.length > 6 ||
          (tiles[0].role
            ? !hasTwins(tiles.map(tile => tile.role))
            : textsOf(tiles).filter(isCapital).length === 1),
        'buildWord',
      ),
    ).toEqual([]);
  });

  test('words that classes swing differently are not cut or laid', () => {
    expect(
      breaking(
        ({ payload }) =>
          payload.into === 'syllables' && /ng[aeiou]|x/.test(payload.word.text),
        'swingSyllables',
      ),
    ).toEqual([]);
    expect(
      breaking(
        ({ payload, summary }) =>
          !payload.tiles[0].role && /(ck|ng)[aeiou]|x/.test(summary),
        'buildWord',
      ),
    ).toEqual([]);
    expect(
      breaking(({ words }) => /y/i.test(words[0].text), 'markKings'),
    ).toEqual([]);
  });

  test('texts are short enough for a slow reader and a small screen', () => {
    expect(
      breaking(
        task =>
          task.prompt.length > 52 ||
          task.clue?.length > 56 ||
          task.payload.line?.length > (isTyped(task) ? 38 : 56) ||
          [
            task.hint,
            ...Object.values(task.reasons).map(reason => reason.tip),
          ].some(tip => tip.length > 80),
      ),
    ).toEqual([]);
  });

  if (inDepth) {
    test('every task ends on words in blocks, and its help works other words', () => {
      expect(
        breaking(({ words, example }) => {
          const shown = example
            .flatMap(step => step.words)
            .map(blocks => textsOf(blocks).join('').toLowerCase());
          return (
            !words.length ||
            words.length > 4 ||
            example.length < 2 ||
            words.some(word => shown.includes(word.text.toLowerCase()))
          );
        }),
      ).toEqual([]);
    });

    test('every wrong option, spare tile and misplaced word has its reason', () => {
      expect(
        breaking(task =>
          [
            ...wrongOptions(task),
            ...textsOf(task.payload.tiles ?? []).filter(
              text => !task.solution[0].includes(text),
            ),
            ...(['sort', 'matchPairs'].includes(task.type)
              ? Object.keys(task.solution)
              : []),
          ].some(text => !task.reasons[text]),
        ),
      ).toEqual([]);
    });

    test('every clue and sentence can be heard', () => {
      expect(
        breaking(task => (task.clue || task.payload.line) && !task.speech),
      ).toEqual([]);
    });

    test('the speech of a task includes its clue', () => {
      expect(
        breaking(({ clue, speech }) => clue && !speech.includes(clue)),
      ).toEqual([]);
    });
  }
});
