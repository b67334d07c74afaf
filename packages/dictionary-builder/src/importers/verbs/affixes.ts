function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

const DIRECTIONS = splitWords('ab an auf aus bei durch ein über um unter vor zu');

/** Particles that are separable before any root, even one that is no verb by itself (aufheitern). */
export const CORE_PARTICLES = [
  ...splitWords('ab an auf aus bei ein fort her hin los mit nach vor weg zu zurück zusammen'),
  ...DIRECTIONS.flatMap((direction) => [`her${direction}`, `hin${direction}`]),
  ...splitWords('ran rauf raus rein rüber rum runter umher weiter nieder empor auseinander'),
];

/** Adverbs, adjectives and nouns that are separable before an attested verb. */
export const OTHER_PARTICLES = [
  ...splitWords('an auf aus bei durch gegen hinter in mit nach neben über unter von zu').map(
    (preposition) => `${preposition}einander`,
  ),
  ...splitWords(`
    abhanden abseits abwärts acht allein anheim aufrecht aufwärts auswärts beisammen beiseite
    bekannt bereit besser bevor bewusst blank blau blind bloß brach breit da dabei dafür dagegen
    daheim daher dahin dahinter daneben dar daran darauf darein darnieder darüber darum darunter
    davon davor dazu dazwischen dicht dran drauf drauflos drein drin drüber drum drunter dünn ein
    einher einwärts eis entgegen entlang entzwei fehl feil fein fern fertig fest flach flöten flott
    frei fremd fürlieb gefangen gegen gegenüber geheim gerade gering gesund glatt gleich groß gut
    halt hart haus heilig heim hernieder hier hierher hinten hintan hintenüber hinterher hinweg
    hoch hof hohn inne irre kahl kalt kaputt kehrt kennen klar klein knapp kopf krank krumm kund
    kurz lahm lang leer leicht leid lieb liegen locker madig mal maß matt mies mobil nahe näher
    nass neu nieder offen platt preis probe quer rauf reich richtig rück rückwärts ruhig rund sauber
    satt scharf schief schlapp schlecht schön schräg schwach schwarz schwer selig sicher sitzen
    spazieren stand stark statt stecken stehen steif still stramm teil tief tot trocken überein
    überhand übel übrig umhin verloren voll vonstatten voran vorauf voraus vorbei vorher vorlieb
    vornüber vorüber vorwärts vorweg wach wahr warm weh weich weis weiß wert wett wieder wohl wund
    zufrieden zugute zuleide zunichte zupass zurecht zustande zustatten zuteil zuvor zuwider
    zwischen hängen fallen bleiben heiß plan steif
  `),
];

/** Separable when stressed and inseparable when not; the value is the more frequent reading. */
export const IS_SEPARABLE_BY_DUAL_PREFIX = new Map([
  ['durch', true],
  ['um', true],
  ['hinter', false],
  ['über', false],
  ['unter', false],
  ['wider', false],
]);

export const INSEPARABLE_PREFIXES = splitWords('be emp ent er ge miss ver zer');

/** Infinitives whose marks cannot be derived from their spelling. */
export const NOTATION_BY_INFINITIVE = new Map(
  splitWords(`
    be_reiten be_gleiten be_antragen be_auftragen ver_anlassen ver_leiden be_mitleiden be_wegen
    ver_anschlagen be_ratschlagen be_inhalten be_scheren be_willkommnen ver_ausgaben um_ringen
    be_dingen wieder_holen voll_*bringen voll_enden voll_*ziehen voll_strecken voll_führen
    miss+ver_*stehen handhaben frühstücken rechtfertigen kennzeichnen schlussfolgern langweilen
    wetteifern ratschlagen radebrechen antworten ver_antworten be_antworten _prophezeien _posaunen
    _trompeten _rumoren _kasteien _offenbaren _interviewen _recyceln _schmarotzen _stibitzen
    _krakeelen _klamüsern _scharwenzeln _kredenzen _spektakeln _miauen _baldowern
    wieder/her/stellen not+landen urauf+führen ein/weichen auf/weichen durch_weichen er_weichen
    
    er_*schaffen ent_wenden schaffen bleichen ver_*bleichen er_bleichen schrecken er_*schrecken
    aus/scheren ein/scheren
  `).map((notation) => [notation.replace(/[/+_*]/g, ''), notation]),
);
