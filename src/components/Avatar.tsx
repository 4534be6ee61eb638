import { avatars } from '../content/avatars';
import Picture from './Picture';

type Props = { avatarId: number; size: number };

export default function Avatar({ avatarId, size }: Props) {
  return <Picture name={avatars[avatarId - 1].picture} size={size} />;
}
