import path from 'node:path';

export const ROOT = path.join(__dirname, '../..');

export const AUDIO_FOLDER = path.join(ROOT, 'assets/audio');

export const VIDEO_FOLDER = path.join(ROOT, 'assets/videos');

export const WAV_FOLDER = path.join(ROOT, 'build/sound');
