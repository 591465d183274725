import { playFindScene, playLibraryScene, playReviewScene, playSettingsScene } from './dailyUse';
import { playFailureScene, playLongTextScene } from './edgeCases';
import { playEmptyScene, playImportScene } from './firstUse';

export const SCENES = {
  empty: playEmptyScene,
  import: playImportScene,
  library: playLibraryScene,
  find: playFindScene,
  review: playReviewScene,
  settings: playSettingsScene,
  long: playLongTextScene,
  failure: playFailureScene,
};
