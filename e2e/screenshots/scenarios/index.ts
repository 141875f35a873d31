import { accountScenarios } from './account';
import { chatScenarios } from './chat';
import { dataStateScenarios } from './dataStates';
import { goalScenarios } from './goals';
import { libraryScenarios } from './library';
import { longTextScenarios } from './longText';
import { toolScenarios } from './tools';

/** Every screen and sheet, with typical content. */
export const MAIN_SCENARIOS = {
  ...accountScenarios,
  ...chatScenarios,
  ...goalScenarios,
  ...libraryScenarios,
  ...toolScenarios,
};

/** The same screens when loading, empty, failed, offline and at their text limits. */
export const VARIANT_SCENARIOS = { ...dataStateScenarios, ...longTextScenarios };
