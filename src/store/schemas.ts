import { z } from 'zod';
import { avatars } from '../content/avatars';
import { mistakeKinds } from '../content/types';
import { MAX_STRIKES, type GateState } from '../rules/gate';
import { cleanName } from '../rules/profiles';
import {
  MAX_MISTAKE_LENGTH,
  type Attempt,
  type Play,
  type Profile,
  type SetResult,
  type Settings,
  type TrophyAward,
  type VideoView,
} from '../rules/records';
import { MAX_STARS } from '../rules/stars';

export const idSchema = z.string().min(1);

/** It becomes a part of keys, which colons separate. */
export const profileIdSchema = z.string().regex(/^[^:]+$/);

const time = z.iso.datetime({ offset: true });
const stars = z.int().min(0).max(MAX_STARS);
const inTopic = { profileId: profileIdSchema, topicId: idSchema };
const inSet = { ...inTopic, setNo: z.int().min(1) };
const mistakeText = z
  .string()
  .overwrite(text => [...text].slice(0, MAX_MISTAKE_LENGTH).join(''));

export const profileSchema: z.ZodType<Profile> = z.object({
  id: profileIdSchema,
  name: z.string().overwrite(cleanName).min(1),
  avatarId: z.int().min(1).max(avatars.length),
  createdAt: time,
});

export const attemptSchema: z.ZodType<Attempt> = z.object({
  id: idSchema,
  ...inTopic,
  taskId: idSchema,
  firstTryCorrect: z.boolean(),
  finalCorrect: z.boolean(),
  helpUsed: z.boolean(),
  answeredAt: time,
  mistake: z
    .object({
      given: mistakeText,
      expected: mistakeText,
      kind: z.enum(mistakeKinds),
    })
    .optional(),
});

export const playSchema: z.ZodType<Play> = z.object({
  playId: idSchema,
  ...inSet,
  stars,
  playedAt: time,
});

export const resultSchema: z.ZodType<SetResult> = z.object({
  ...inSet,
  bestStars: stars,
  plays: z.int().min(1),
  lastPlayedAt: time,
});

export const viewSchema: z.ZodType<VideoView> = z.object({
  ...inTopic,
  watchedAt: time,
});

export const awardSchema: z.ZodType<TrophyAward> = z.object({
  profileId: profileIdSchema,
  trophyId: idSchema,
  awardedAt: time,
  playId: idSchema.nullable(),
});

export const settingsSchema: z.ZodType<Settings> = z.object({
  soundOn: z.boolean(),
  voiceOn: z.boolean(),
});

export const gateSchema: z.ZodType<GateState> = z.object({
  strikes: z.int().min(0).lt(MAX_STRIKES),
  lockedAt: z.number().nullable(),
});
