import type { Scenes } from '../scene';
import { favouritesScenes } from './favourites';
import { quizScenes } from './quiz';
import { searchScenes } from './search';
import { settingsScenes } from './settings';

export const scenes: Scenes = {
  ...searchScenes,
  ...favouritesScenes,
  ...quizScenes,
  ...settingsScenes,
};
