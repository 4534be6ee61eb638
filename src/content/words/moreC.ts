import { noun } from './entries';

export default () => [noun('das Ba-by', 'Ba-bys', 'baby')];
