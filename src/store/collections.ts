import type { ZodType } from 'zod';
import {
  attemptSchema,
  awardSchema,
  gateSchema,
  idSchema,
  profileIdSchema,
  profileSchema,
  resultSchema,
  settingsSchema,
  viewSchema,
} from './schemas';

/** A storage key, and the shape of the rows under it. */
export type Collection<Row> = { key: string; schema: ZodType<Row> };

export const collections = {
  profiles: { key: 'profiles', schema: profileSchema },
  settings: { key: 'settings', schema: settingsSchema },
  gate: { key: 'gate', schema: gateSchema },
  erasing: { key: 'erasing', schema: profileIdSchema },
};

export function collectionsOf(profileId: string) {
  return {
    attempts: { key: `attempts:${profileId}`, schema: attemptSchema },
    results: { key: `results:${profileId}`, schema: resultSchema },
    plays: { key: `plays:${profileId}`, schema: idSchema },
    views: { key: `views:${profileId}`, schema: viewSchema },
    awards: { key: `awards:${profileId}`, schema: awardSchema },
  };
}

/** Also true for the child's pages and for copies of damaged values. */
export function belongsTo(key: string, profileId: string): boolean {
  return key.split(':')[1] === profileId;
}
