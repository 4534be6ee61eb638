import { makeClips } from './clips';
import { makeMediaIndex } from './mediaIndex';
import { makePictures } from './pictures';
import { makeVideos } from './videos';

async function makeMedia() {
  await makePictures();
  await makeClips();
  await makeVideos();
  makeMediaIndex();
}

makeMedia();
