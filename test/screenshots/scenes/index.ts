import type { Scenes } from '../scene';
import { accountScenes } from './account';
import { entryScenes } from './entry';
import { failureScenes } from './failures';
import { favouritesScenes } from './favourites';
import { quizScenes } from './quiz';
import { searchScenes } from './search';
import { settingsScenes } from './settings';

export const scenes: Scenes = {
  ...searchScenes,
  ...entryScenes,
  ...favouritesScenes,
  ...quizScenes,
  ...settingsScenes,
  ...accountScenes,
  ...failureScenes,
};
