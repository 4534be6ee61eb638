// Written by `npm run media`.

export const audio: Record<string, () => number> = {};

export const videos: Record<string, () => number> = {};
