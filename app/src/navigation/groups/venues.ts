import type {SceneGroup} from 'navigation/routes';

export const venuesScenes = {} satisfies SceneGroup;
