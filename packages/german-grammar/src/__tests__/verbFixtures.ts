import type { VerbParts } from '../verb';

/** `principalParts` is infinitive, present, preterite, Konjunktiv II and participle. */
function createVerb(principalParts: string, overrides: Partial<VerbParts> = {}): VerbParts {
  const [
    [baseInfinitive = ''] = [],
    present = [],
    preterite = [],
    subjunctive2 = [],
    participle2 = [],
  ] = principalParts.split(' ').map((variants) => variants.split('|'));
  return {
    baseInfinitive,
    present,
    preterite,
    subjunctive2,
    participle2,
    complement: null,
    particle: null,
    isParticleBound: false,
    reflexiveCase: null,
    auxiliaries: ['haben'],
    auxiliaryRule: null,
    kind: 'full',
    government: [],
    ...overrides,
  };
}

const WITH_SEIN: Partial<VerbParts> = { auxiliaries: ['sein'] };
const FAHREN = 'fahren fährt fuhr führe gefahren';
const STELLEN = 'stellen stellt stellte stellte gestellt';

export const VERBS = {
  arbeiten: createVerb('arbeiten arbeitet arbeitete arbeitete gearbeitet'),
  atmen: createVerb('atmen atmet atmete atmete geatmet'),
  aufstehen: createVerb('stehen steht stand stünde|stände gestanden', {
    particle: 'auf',
    ...WITH_SEIN,
  }),
  anrufen: createVerb('rufen ruft rief riefe gerufen', { particle: 'an' }),
  backen: createVerb('backen bäckt|backt backte|buk backte|büke gebacken'),
  bedürfen: createVerb('bedürfen bedarf bedurfte bedürfte bedurft'),
  bersten: createVerb('bersten birst barst bärste geborsten', WITH_SEIN),
  bringen: createVerb('bringen bringt brachte brächte gebracht'),
  entschuldigen: createVerb('entschuldigen entschuldigt entschuldigte entschuldigte entschuldigt'),
  fahren: createVerb(FAHREN, { auxiliaries: ['sein', 'haben'], auxiliaryRule: 'object' }),
  gehen: createVerb('gehen geht ging ginge gegangen', WITH_SEIN),
  geschehen: createVerb('geschehen geschieht geschah geschähe geschehen', {
    kind: 'thirdPerson',
    ...WITH_SEIN,
  }),
  haben: createVerb('haben hat hatte hätte gehabt'),
  halten: createVerb('halten hält hielt hielte gehalten'),
  heißen: createVerb('heißen heißt hieß hieße geheißen'),
  knien: createVerb('knien kniet kniete kniete gekniet'),
  laden: createVerb('laden lädt lud lüde geladen'),
  lernen: createVerb('lernen lernt lernte lernte gelernt'),
  lesen: createVerb('lesen liest las läse gelesen'),
  missverstehen: createVerb('verstehen versteht verstand verstünde verstanden', {
    particle: 'miss',
    isParticleBound: true,
  }),
  müssen: createVerb('müssen muss musste müsste gemusst', { kind: 'modal' }),
  nehmen: createVerb('nehmen nimmt nahm nähme genommen'),
  notlanden: createVerb('landen landet landete landete gelandet', {
    particle: 'not',
    isParticleBound: true,
    ...WITH_SEIN,
  }),
  'Rad fahren': createVerb(FAHREN, { complement: 'Rad', ...WITH_SEIN }),
  rechnen: createVerb('rechnen rechnet rechnete rechnete gerechnet'),
  regnen: createVerb('regnen regnet regnete regnete geregnet', { kind: 'impersonal' }),
  sammeln: createVerb('sammeln sammelt sammelte sammelte gesammelt'),
  schreien: createVerb('schreien schreit schrie schriee geschrien'),
  sein: createVerb('sein ist war wäre gewesen', WITH_SEIN),
  'sich beeilen': createVerb('beeilen beeilt beeilte beeilte beeilt', {
    reflexiveCase: 'accusative',
  }),
  'sich Mühe geben': createVerb('geben gibt gab gäbe gegeben', {
    complement: 'Mühe',
    reflexiveCase: 'dative',
  }),
  'sich scheiden lassen': createVerb('lassen lässt ließ ließe lassen', {
    complement: 'scheiden',
    reflexiveCase: 'accusative',
  }),
  'sich vorstellen': createVerb(STELLEN, { particle: 'vor', reflexiveCase: 'dative' }),
  treten: createVerb('treten tritt trat träte getreten'),
  tun: createVerb('tun tut tat täte getan'),
  wandern: createVerb('wandern wandert wanderte wanderte gewandert', WITH_SEIN),
  waschen: createVerb('waschen wäscht wusch wüsche gewaschen'),
  werden: createVerb('werden wird wurde würde geworden', WITH_SEIN),
  wiederherstellen: createVerb(STELLEN, { particle: 'wieder her' }),
  wissen: createVerb('wissen weiß wusste wüsste gewusst'),
  wohnen: createVerb('wohnen wohnt wohnte wohnte gewohnt'),
  wollen: createVerb('wollen will wollte wollte gewollt', { kind: 'modal' }),
};

export type VerbName = keyof typeof VERBS;
