// What a Store should hold, worked out without the app's rules. It knows only
// the trophies that the two topics of "Ableiten" can earn.

const noRecords = { attempts: '', sets: {}, videos: [], trophies: [] };

export const ownerOf = ([, argument]) =>
  typeof argument === 'string' ? argument : argument.profileId ?? argument.id;

export async function observe(store) {
  const children = {};
  for (const { id, name } of await store.listProfiles()) {
    const { results, views, awards } = await store.getProgress(id);
    const attempts = await store.listAttempts(id);
    children[id] = {
      name,
      attempts: attempts.map(attempt => `${attempt.id} `).join(''),
      sets: Object.fromEntries(
        results.map(({ topicId, setNo, bestStars, plays }) => [
          `${topicId} ${setNo}`,
          { bestStars, plays },
        ]),
      ),
      videos: views.map(view => view.topicId),
      trophies: awards.map(award => award.trophyId).sort(),
    };
  }
  return { children, settings: await store.getSettings() };
}

function trophiesFor(sets) {
  const starsOf = topicId =>
    [1, 2, 3, 4, 5].reduce(
      (sum, setNo) => sum + (sets[`${topicId} ${setNo}`]?.bestStars ?? 0),
      0,
    );
  return [
    Object.keys(sets).length >= 10 && 'diligent',
    starsOf('deriveA') >= 10 && starsOf('deriveAu') >= 10 && 'master-derive',
  ].filter(Boolean);
}

const changes = {
  updateProfile: (_child, { name }) => ({ name }),
  resetProgress: () => noRecords,
  saveAttempt: ({ attempts }, { id }) => ({
    attempts: attempts.includes(id) ? attempts : `${attempts}${id} `,
  }),
  markVideoWatched: ({ videos }, { topicId }) => ({
    videos: [...new Set([...videos, topicId])],
  }),
  saveSetResult(child, { topicId, setNo, stars }) {
    const key = `${topicId} ${setNo}`;
    const { bestStars = 0, plays = 0 } = child.sets[key] ?? {};
    const sets = {
      ...child.sets,
      [key]: { bestStars: Math.max(bestStars, stars), plays: plays + 1 },
    };
    return { sets, trophies: trophiesFor(sets) };
  },
};

export function apply({ state, playIds }, write) {
  const [method, argument] = write;
  const id = ownerOf(write);
  const children = { ...state.children };
  let { settings } = state;
  if (method === 'setSettings') {
    settings = { ...settings, ...argument };
  } else if (method === 'addProfile') {
    children[id] = { name: argument.name, ...noRecords };
  } else if (method === 'deleteProfile') {
    delete children[id];
  } else if (children[id] && !playIds.includes(argument.playId)) {
    children[id] = {
      ...children[id],
      ...changes[method](children[id], argument),
    };
  }
  return {
    state: { children, settings },
    playIds: playIds.concat(argument.playId ?? []),
  };
}
