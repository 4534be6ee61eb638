import type { TopicId } from '../../../../src/content/topics';
import type { Line } from '../lines';
import blocks from './blocks';
import capitals from './capitals';
import derive from './derive';
import extend from './extend';
import swing from './swing';

export const scripts: Record<TopicId, Line[]> = {
  ...swing,
  ...capitals,
  ...extend,
  ...blocks,
  ...derive,
};
