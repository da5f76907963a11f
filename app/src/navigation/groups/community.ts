import type {SceneGroup} from 'navigation/routes';

export const communityScenes = {} satisfies SceneGroup;
