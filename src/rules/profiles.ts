import { avatars } from '../content/avatars';
import type { Profile } from './records';

export const MAX_PROFILES = 8;
export const MAX_NAME_LENGTH = 20;

export type ProfileRefusal =
  | 'nameEmpty'
  | 'nameTooLong'
  | 'nameTaken'
  | 'tooManyProfiles';

/** Control codes, soft hyphens, joiners, direction marks and fillers. */
const INVISIBLE = /[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;

export function cleanName(typed: string): string {
  return typed.normalize('NFC').replace(/\s+/g, ' ').trim();
}

function visibleName(typed: string): string {
  return cleanName(cleanName(typed).replace(INVISIBLE, ''));
}

/** Going through capitals makes "Thieß" and "THIESS" one name. */
function caseless(name: string): string {
  return visibleName(name).toLowerCase().toUpperCase();
}

/** Why the profile cannot be saved. It is new if `profiles` lacks its id. */
export function profileRefusal(
  { id, name }: Pick<Profile, 'id' | 'name'>,
  profiles: Profile[],
): ProfileRefusal | undefined {
  const others = profiles.filter(profile => profile.id !== id);
  if (others.length >= MAX_PROFILES) {
    return 'tooManyProfiles';
  }
  if (visibleName(name) === '') {
    return 'nameEmpty';
  }
  if ([...cleanName(name)].length > MAX_NAME_LENGTH) {
    return 'nameTooLong';
  }
  if (others.some(other => caseless(other.name) === caseless(name))) {
    return 'nameTaken';
  }
  return undefined;
}

/** The first avatar that no child has, since children find their tile by it. */
export function freeAvatarId(profiles: Profile[]): number {
  const taken = profiles.map(profile => profile.avatarId);
  return avatars.findIndex((_, index) => !taken.includes(index + 1)) + 1;
}
