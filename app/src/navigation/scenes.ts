import {communityScenes} from './groups/community';
import {playScenes} from './groups/play';
import {resultsScenes} from './groups/results';
import {venuesScenes} from './groups/venues';
import type {SceneGroup} from './routes';

export const scenes: Required<SceneGroup> = {
  ...playScenes,
  ...resultsScenes,
  ...venuesScenes,
  ...communityScenes,
};
