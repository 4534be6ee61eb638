import { strategies, topics, type StrategyId } from './topics';

export type TrophyCondition =
  | { kind: 'strategyMastered'; strategyId: StrategyId }
  | { kind: 'setsFinished'; count: number }
  | { kind: 'allVideos' }
  | { kind: 'allStars' };

export type Trophy = {
  id: string;
  title: string;
  howToEarn: string;
  /** A Fluent Emoji Flat name. */
  picture: string;
  condition: TrophyCondition;
};

const DILIGENT_SETS = 10;

const masterTitles: Record<StrategyId, string> = {
  swing: 'Silben-Meister',
  capitals: 'Groß-und-klein-Meister',
  extend: 'Weiterschwing-Meister',
  blocks: 'Baustein-Meister',
  derive: 'Ableit-Meister',
};

export const trophies: Trophy[] = [
  ...strategies.map(
    ({ id, title, picture }): Trophy => ({
      id: `master-${id}`,
      title: masterTitles[id],
      howToEarn: `Hole bei „${title}“ in jedem Thema 2 Sterne.`,
      picture,
      condition: { kind: 'strategyMastered', strategyId: id },
    }),
  ),
  {
    id: 'diligent',
    title: 'Fleißiger Biber',
    howToEarn: `Schaffe ${DILIGENT_SETS} verschiedene Übungen.`,
    picture: 'beaver',
    condition: { kind: 'setsFinished', count: DILIGENT_SETS },
  },
  {
    id: 'videoFan',
    title: 'Video-Fan',
    howToEarn: `Sieh dir alle ${topics.length} Videos bis zum Ende an.`,
    picture: 'clapper-board',
    condition: { kind: 'allVideos' },
  },
  {
    id: 'allStars',
    title: 'Alle Sterne',
    howToEarn: 'Hole 3 Sterne in jeder Übung.',
    picture: 'glowing-star',
    condition: { kind: 'allStars' },
  },
];
