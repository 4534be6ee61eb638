import type { Play, Progress, TrophyAward, VideoView } from './records';
import { resultOf } from './stars';
import { dueTrophyIds } from './trophies';

function awardsAfter(
  progress: Progress,
  profileId: string,
  awardedAt: string,
): TrophyAward[] {
  const due = dueTrophyIds(progress).map(trophyId => ({
    profileId,
    trophyId,
    awardedAt,
    playId: null,
  }));
  return [...progress.awards, ...due];
}

/** The play also presents a trophy that a video earned before it. */
export function withPlay(progress: Progress, play: Play): Progress {
  const { playId, profileId, topicId, setNo, stars, playedAt } = play;
  const before = resultOf(progress.results, topicId, setNo);
  const results = [
    ...progress.results.filter(result => result !== before),
    {
      profileId,
      topicId,
      setNo,
      bestStars: Math.max(stars, before?.bestStars ?? 0),
      plays: (before?.plays ?? 0) + 1,
      lastPlayedAt: playedAt,
    },
  ];
  const awards = awardsAfter({ ...progress, results }, profileId, playedAt).map(
    award => (award.playId === null ? { ...award, playId } : award),
  );
  return { ...progress, results, awards };
}

export function withView(progress: Progress, view: VideoView): Progress {
  const { profileId, topicId, watchedAt } = view;
  if (progress.views.some(seen => seen.topicId === topicId)) {
    return progress;
  }
  const views = [...progress.views, view];
  const awards = awardsAfter({ ...progress, views }, profileId, watchedAt);
  return { ...progress, views, awards };
}
