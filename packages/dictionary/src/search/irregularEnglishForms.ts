import type { WordType } from '../classifications';

// Each comma-separated group is a base form, followed by its irregular forms.

const VERBS = `arise arose arisen, awake awoke awoken, be am is are was were been being,
  bear bore borne, beat beaten, become became, begin began begun, bend bent, bind bound,
  bite bit bitten, bleed bled, blow blew blown, break broke broken, breed bred, bring brought,
  build built, burn burnt, buy bought, catch caught, choose chose chosen, come came, creep crept,
  deal dealt, dig dug, do did done, draw drew drawn, dream dreamt, drink drank drunk,
  drive drove driven, eat ate eaten, fall fell fallen, feed fed, feel felt, fight fought,
  find found, flee fled, fly flew flown, forbid forbade forbidden, forget forgot forgotten,
  forgive forgave forgiven, freeze froze frozen, get got gotten, give gave given, go went gone,
  grow grew grown, hang hung, have has had, hear heard, hide hid hidden, hold held, keep kept,
  kneel knelt, know knew known, lay laid, lead led, learn learnt, leave left, lend lent,
  lie lay lain, light lit, lose lost, make made, mean meant, meet met, overcome overcame, pay paid,
  prove proven, ride rode ridden, ring rang rung, rise rose risen, run ran, say said, see saw seen,
  seek sought, sell sold, send sent, sew sewn, shake shook shaken, shine shone, shoot shot,
  show shown, shrink shrank shrunk, sing sang sung, sink sank sunk, sit sat, sleep slept,
  slide slid, smell smelt, speak spoke spoken, spell spelt, spend spent, spin spun, spit spat,
  stand stood, steal stole stolen, stick stuck, sting stung, stink stank stunk, strike struck,
  swear swore sworn, sweep swept, swim swam swum, swing swung, take took taken, teach taught,
  tear tore torn, tell told, think thought, throw threw thrown, understand understood,
  wake woke woken, wear wore worn, weep wept, win won, withdraw withdrew withdrawn,
  write wrote written`;

const NOUNS = `analysis analyses, calf calves, child children, crisis crises, criterion criteria,
  foot feet, goose geese, grandchild grandchildren, half halves, knife knives, leaf leaves,
  life lives, loaf loaves, man men, mouse mice, ox oxen, phenomenon phenomena, scarf scarves,
  shelf shelves, thief thieves, tooth teeth, wife wives, wolf wolves, woman women`;

const ADJECTIVES = 'bad worse worst, far farther farthest further furthest, good better best';

interface IrregularForm {
  base: string;
  wordType: WordType;
}

function parseGroups(groups: string, wordType: WordType): [string, IrregularForm][] {
  return groups.split(',').flatMap((group) => {
    const [base = '', ...forms] = group.trim().split(' ');
    return forms.map((form): [string, IrregularForm] => [form, { base, wordType }]);
  });
}

export const IRREGULAR_ENGLISH_FORMS: ReadonlyMap<string, IrregularForm> = new Map([
  ...parseGroups(VERBS, 'verb'),
  ...parseGroups(NOUNS, 'noun'),
  ...parseGroups(ADJECTIVES, 'adjective'),
]);
