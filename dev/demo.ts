import { subDays } from 'date-fns/subDays';
import { v4 as uuid } from 'uuid';
import { setsOf } from '../src/content/catalogue';
import type { TopicId } from '../src/content/topics';
import type { Task } from '../src/content/types';
import { rulesOf } from '../src/rules/answers';
import { mistakeIn } from '../src/rules/mistakes';
import { starsForSet } from '../src/rules/stars';
import type { Store } from '../src/store';

type Child = {
  name: string;
  avatarId: number;
  /** In the order practised: how many tasks of each set were right at once. */
  firstTries: Partial<Record<TopicId, number[]>>;
};

const children: Child[] = [
  {
    name: 'Mia',
    avatarId: 1,
    firstTries: {
      kings: [8, 8, 7, 8, 6],
      syllables: [8, 7, 7, 6, 7],
      listening: [7, 6],
      nouns: [7, 6, 5, 6],
      extendNouns: [7, 6, 6],
      deriveA: [8, 7, 6, 6, 7],
      deriveAu: [7, 8, 6, 7, 6],
      compounds: [8, 8, 6, 6, 4],
      stems: [6, 5],
      prefixes: [6, 5, 4, 3, 2],
    },
  },
  {
    name: 'Yusuf',
    avatarId: 2,
    firstTries: {
      kings: [8, 8, 8, 8, 8],
      compounds: [8, 7, 5],
      articles: [5, 3, 4],
    },
  },
  { name: 'Lotte', avatarId: 3, firstTries: { kings: [6, 7], syllables: [8] } },
  { name: 'Ben', avatarId: 4, firstTries: {} },
];

/** A wrong answer that a child might give, where one is easy to make. */
function likelyMistake(task: Task) {
  let answers: string[] = [];
  if (task.type === 'listenWrite') {
    const word = task.solution;
    answers = [
      word.replace(/^v/, 'f'),
      word.replace(/(.)\1/, '$1'),
      word.toLowerCase(),
    ];
  } else if ('options' in task.payload) {
    answers = task.payload.options.map(option => option.text);
  }
  const wrong = answers.find(answer => !rulesOf(task).isRight(task, answer));
  return wrong === undefined ? undefined : mistakeIn(task, wrong);
}

async function play(
  store: Store,
  profileId: string,
  tasks: Task[],
  right: number,
  playedAt: string,
) {
  const { topicId, setNo } = tasks[0];
  for (const [index, task] of tasks.entries()) {
    const mistake = index < right ? undefined : likelyMistake(task);
    await store.saveAttempt({
      id: uuid(),
      profileId,
      taskId: task.id,
      topicId,
      firstTryCorrect: index < right,
      finalCorrect: index < right + 3,
      helpUsed: index >= right && !mistake,
      answeredAt: playedAt,
      mistake,
    });
  }
  const stars = starsForSet(right, tasks.length);
  await store.saveSetResult({
    playId: uuid(),
    profileId,
    topicId,
    setNo,
    stars,
    playedAt,
  });
}

/** Adds four children with a few days of practice, unless there are any. */
export async function seedDemo(store: Store): Promise<void> {
  if ((await store.listProfiles()).length > 0) {
    return;
  }
  const daysAgo = (days: number) => subDays(Date.now(), days).toISOString();
  for (const { firstTries, ...child } of children) {
    const profileId = uuid();
    const practised = Object.entries(firstTries) as [TopicId, number[]][];
    await store.addProfile({ id: profileId, ...child, createdAt: daysAgo(14) });
    for (const [day, [topicId, counts]] of practised.entries()) {
      const time = daysAgo(practised.length - 1 - day);
      await store.markVideoWatched({ profileId, topicId, watchedAt: time });
      for (const [index, right] of counts.entries()) {
        await play(
          store,
          profileId,
          setsOf(topicId)[index].rounds[0],
          right,
          time,
        );
      }
    }
  }
}
