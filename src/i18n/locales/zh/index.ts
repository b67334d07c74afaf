import account from './account.json';
import common from './common.json';
import entry from './entry.json';
import favourites from './favourites.json';
import grammar from './grammar.json';
import quiz from './quiz.json';
import rules from './rules.json';
import search from './search.json';
import settings from './settings.json';
import stats from './stats.json';

export const zh = {
  account,
  common,
  entry,
  favourites,
  grammar,
  quiz,
  rules,
  search,
  settings,
  stats,
};
