import type { SetDraft } from '../types';

export default (): SetDraft[] => [];
