import type {SceneGroup} from 'navigation/routes';
import {HallScene} from 'scenes/hall';
import {ScanScene} from 'scenes/scan';
import {SuggestCorrectionScene} from 'scenes/suggestCorrection';
import {VenuesScene} from 'scenes/venues';

export const venuesScenes = {
  Venues: VenuesScene,
  Hall: HallScene,
  SuggestCorrection: SuggestCorrectionScene,
  Scan: ScanScene,
} satisfies SceneGroup;
