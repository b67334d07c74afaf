import { IMPERATIVE_PERSONS, NON_FINITE_KEYS, PERSONS, conjugateVerb } from '../verb';
import { VERBS, type VerbName } from './verbFixtures';

/** Joins the cells of `formKeys` with commas, and the variants of a cell with a slash. */
function formatCells(verb: VerbName, formKeys: readonly string[]): string {
  const forms = conjugateVerb(VERBS[verb]);
  return formKeys.map((formKey) => forms[formKey]?.join('/')).join(', ');
}

function formatTense(verb: VerbName, tense: string): string {
  return formatCells(
    verb,
    PERSONS.map((person) => `${tense}.${person}`),
  );
}

describe('conjugateVerb', () => {
  it.each<[VerbName, string]>([
    ['lernen', 'ich lerne, du lernst, er lernt, wir lernen, ihr lernt, sie lernen'],
    ['wohnen', 'ich wohne, du wohnst, er wohnt, wir wohnen, ihr wohnt, sie wohnen'],
    ['atmen', 'ich atme, du atmest, er atmet, wir atmen, ihr atmet, sie atmen'],
    ['rechnen', 'ich rechne, du rechnest, er rechnet, wir rechnen, ihr rechnet, sie rechnen'],
    ['heißen', 'ich heiße, du heißt, er heißt, wir heißen, ihr heißt, sie heißen'],
    [
      'sammeln',
      'ich sammle/ich sammele, du sammelst, er sammelt, wir sammeln, ihr sammelt, sie sammeln',
    ],
    ['wandern', 'ich wandere, du wanderst, er wandert, wir wandern, ihr wandert, sie wandern'],
    ['knien', 'ich knie, du kniest, er kniet, wir knien, ihr kniet, sie knien'],
    ['lesen', 'ich lese, du liest, er liest, wir lesen, ihr lest, sie lesen'],
    ['halten', 'ich halte, du hältst, er hält, wir halten, ihr haltet, sie halten'],
    ['laden', 'ich lade, du lädst, er lädt, wir laden, ihr ladet, sie laden'],
    ['treten', 'ich trete, du trittst, er tritt, wir treten, ihr tretet, sie treten'],
    ['bersten', 'ich berste, du birst, er birst, wir bersten, ihr berstet, sie bersten'],
    ['waschen', 'ich wasche, du wäschst, er wäscht, wir waschen, ihr wascht, sie waschen'],
    ['sein', 'ich bin, du bist, er ist, wir sind, ihr seid, sie sind'],
    ['haben', 'ich habe, du hast, er hat, wir haben, ihr habt, sie haben'],
    ['werden', 'ich werde, du wirst, er wird, wir werden, ihr werdet, sie werden'],
    ['tun', 'ich tue, du tust, er tut, wir tun, ihr tut, sie tun'],
    ['wissen', 'ich weiß, du weißt, er weiß, wir wissen, ihr wisst, sie wissen'],
    ['müssen', 'ich muss, du musst, er muss, wir müssen, ihr müsst, sie müssen'],
    ['wollen', 'ich will, du willst, er will, wir wollen, ihr wollt, sie wollen'],
    [
      'sich beeilen',
      'ich beeile mich, du beeilst dich, er beeilt sich, wir beeilen uns, ihr beeilt euch, sie beeilen sich',
    ],
  ])('forms the present of %s', (verb, expectedForms) => {
    expect(formatTense(verb, 'present')).toBe(expectedForms);
  });

  it.each<[VerbName, string]>([
    [
      'arbeiten',
      'ich arbeitete, du arbeitetest, er arbeitete, wir arbeiteten, ihr arbeitetet, sie arbeiteten',
    ],
    ['bringen', 'ich brachte, du brachtest, er brachte, wir brachten, ihr brachtet, sie brachten'],
    ['gehen', 'ich ging, du gingst, er ging, wir gingen, ihr gingt, sie gingen'],
    ['lesen', 'ich las, du lasest/du last, er las, wir lasen, ihr last, sie lasen'],
    [
      'halten',
      'ich hielt, du hieltest/du hieltst, er hielt, wir hielten, ihr hieltet, sie hielten',
    ],
    ['schreien', 'ich schrie, du schriest, er schrie, wir schrien, ihr schriet, sie schrien'],
    ['werden', 'ich wurde, du wurdest, er wurde, wir wurden, ihr wurdet, sie wurden'],
    ['sein', 'ich war, du warst, er war, wir waren, ihr wart, sie waren'],
  ])('forms the preterite of %s', (verb, expectedForms) => {
    expect(formatTense(verb, 'preterite')).toBe(expectedForms);
  });

  it.each<[VerbName, string]>([
    ['nehmen', 'ich nehme, du nehmest, er nehme, wir nehmen, ihr nehmet, sie nehmen'],
    ['müssen', 'ich müsse, du müssest, er müsse, wir müssen, ihr müsset, sie müssen'],
    ['tun', 'ich tue, du tuest, er tue, wir tuen, ihr tuet, sie tuen'],
    ['wandern', 'ich wandere, du wanderest, er wandere, wir wandern, ihr wanderet, sie wandern'],
    ['sein', 'ich sei, du seist/du seiest, er sei, wir seien, ihr seiet, sie seien'],
  ])('forms the Konjunktiv I of %s', (verb, expectedForms) => {
    expect(formatTense(verb, 'subjunctive1')).toBe(expectedForms);
  });

  it.each<[VerbName, string]>([
    ['nehmen', 'ich nähme, du nähmest, er nähme, wir nähmen, ihr nähmet, sie nähmen'],
    ['haben', 'ich hätte, du hättest, er hätte, wir hätten, ihr hättet, sie hätten'],
    ['sein', 'ich wäre, du wärst/du wärest, er wäre, wir wären, ihr wärt/ihr wäret, sie wären'],
  ])('forms the Konjunktiv II of %s', (verb, expectedForms) => {
    expect(formatTense(verb, 'subjunctive2')).toBe(expectedForms);
  });

  it.each([
    ['perfect.ich', 'ich bin gegangen'],
    ['pluperfect.du', 'du warst gegangen'],
    ['future1.er', 'er wird gehen'],
    ['future2.wir', 'wir werden gegangen sein'],
    ['subjunctive1Perfect.er', 'er sei gegangen'],
    ['subjunctive1Future1.du', 'du werdest gehen'],
    ['subjunctive1Future2.er', 'er werde gegangen sein'],
    ['subjunctive2Pluperfect.sie', 'sie wären gegangen'],
    ['subjunctive2Future1.ihr', 'ihr würdet gehen'],
    ['subjunctive2Future2.ich', 'ich würde gegangen sein'],
  ])('forms the compound cell %s', (formKey, expectedForm) => {
    expect(formatCells('gehen', [formKey])).toBe(expectedForm);
  });

  it.each<[VerbName, string]>([
    ['lernen', 'lern/lerne, lernen wir, lernt, lernen Sie'],
    ['arbeiten', 'arbeite, arbeiten wir, arbeitet, arbeiten Sie'],
    ['entschuldigen', 'entschuldige, entschuldigen wir, entschuldigt, entschuldigen Sie'],
    ['sammeln', 'sammle/sammele, sammeln wir, sammelt, sammeln Sie'],
    ['lesen', 'lies, lesen wir, lest, lesen Sie'],
    ['treten', 'tritt, treten wir, tretet, treten Sie'],
    ['fahren', 'fahr/fahre, fahren wir, fahrt, fahren Sie'],
    ['halten', 'halte/halt, halten wir, haltet, halten Sie'],
    ['werden', 'werde, werden wir, werdet, werden Sie'],
    ['wissen', 'wisse, wissen wir, wisst, wissen Sie'],
    ['sein', 'sei, seien wir, seid, seien Sie'],
    ['aufstehen', 'steh auf/stehe auf, stehen wir auf, steht auf, stehen Sie auf'],
    ['sich Mühe geben', 'gib dir Mühe, geben wir uns Mühe, gebt euch Mühe, geben Sie sich Mühe'],
  ])('forms the imperative of %s', (verb, expectedForms) => {
    const formKeys = IMPERATIVE_PERSONS.map((person) => `imperative.${person}`);

    expect(formatCells(verb, formKeys)).toBe(expectedForms);
  });

  it.each<VerbName>(['müssen', 'bedürfen', 'regnen', 'geschehen'])(
    'gives %s no imperative',
    (verb) => {
      expect(Object.keys(conjugateVerb(VERBS[verb])).join()).not.toContain('imperative');
    },
  );

  it.each<[VerbName, string]>([
    ['sein', 'seiend, gewesen, sein, gewesen sein, zu sein'],
    ['tun', 'tuend, getan, tun, getan haben, zu tun'],
    ['sammeln', 'sammelnd, gesammelt, sammeln, gesammelt haben, zu sammeln'],
    ['aufstehen', 'aufstehend, aufgestanden, aufstehen, aufgestanden sein, aufzustehen'],
    [
      'missverstehen',
      'missverstehend, missverstanden, missverstehen, missverstanden haben, misszuverstehen',
    ],
    ['sich beeilen', 'sich beeilend, beeilt, sich beeilen, sich beeilt haben, sich zu beeilen'],
    ['Rad fahren', 'Rad fahrend, Rad gefahren, Rad fahren, Rad gefahren sein, Rad zu fahren'],
  ])('forms the participles and infinitives of %s', (verb, expectedForms) => {
    expect(formatCells(verb, NON_FINITE_KEYS)).toBe(expectedForms);
  });

  it.each<[VerbName, string]>([
    ['aufstehen', 'ich stehe auf, ich bin aufgestanden'],
    ['wiederherstellen', 'ich stelle wieder her, ich habe wiederhergestellt'],
    ['notlanden', 'ich notlande, ich bin notgelandet'],
    ['sich vorstellen', 'ich stelle mir vor, ich habe mir vorgestellt'],
    ['Rad fahren', 'ich fahre Rad, ich bin Rad gefahren'],
  ])('orders the words of %s', (verb, expectedForms) => {
    expect(formatCells(verb, ['present.ich', 'perfect.ich'])).toBe(expectedForms);
  });

  it('puts the auxiliary before an infinitive that replaces the participle', () => {
    expect(formatCells('sich scheiden lassen', ['perfect.er', 'future2.er'])).toBe(
      'er hat sich scheiden lassen, er wird sich haben scheiden lassen',
    );
  });

  it('lists both auxiliaries, the preferred one first', () => {
    expect(conjugateVerb(VERBS.fahren)['perfect.er']).toEqual([
      'er ist gefahren',
      'er hat gefahren',
    ]);
  });

  it('inflects every variant of a principal part', () => {
    expect(formatCells('backen', ['present.du', 'preterite.wir'])).toBe(
      'du bäckst/du backst, wir backten/wir buken',
    );
  });

  it('conjugates an impersonal verb with es only', () => {
    expect(formatTense('regnen', 'present')).toBe(', , es regnet, , , ');
  });

  it('conjugates a verb of events in the third person only', () => {
    expect(formatTense('geschehen', 'present')).toBe(', , es geschieht, , , sie geschehen');
  });
});
