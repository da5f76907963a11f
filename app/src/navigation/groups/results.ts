import type {SceneGroup} from 'navigation/routes';

export const resultsScenes = {} satisfies SceneGroup;
