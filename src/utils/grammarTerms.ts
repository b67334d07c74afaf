import type { GrammaticalCase, NonFiniteKey, VerbTense } from '@wortfarbe/german-grammar';

/** Courses teach these terms in German, so they are the same in every interface language. */
export const VERB_FORM_NAMES: Record<VerbTense | NonFiniteKey | 'imperative', string> = {
  present: 'Präsens',
  preterite: 'Präteritum',
  perfect: 'Perfekt',
  pluperfect: 'Plusquamperfekt',
  future1: 'Futur I',
  future2: 'Futur II',
  subjunctive1: 'Konjunktiv I',
  subjunctive1Perfect: 'Konjunktiv I Perfekt',
  subjunctive1Future1: 'Konjunktiv I Futur I',
  subjunctive1Future2: 'Konjunktiv I Futur II',
  subjunctive2: 'Konjunktiv II',
  subjunctive2Pluperfect: 'Konjunktiv II Plusquamperfekt',
  subjunctive2Future1: 'würde-Form',
  subjunctive2Future2: 'würde-Form Perfekt',
  imperative: 'Imperativ',
  participle1: 'Partizip I',
  participle2: 'Partizip II',
  infinitive1: 'Infinitiv I',
  infinitive2: 'Infinitiv II',
  zuInfinitive: 'zu-Infinitiv',
};

export const MOOD_NAMES = {
  indicative: 'Indikativ',
  subjunctive: 'Konjunktiv',
  imperative: VERB_FORM_NAMES.imperative,
} as const;

export const CASE_QUESTIONS: Record<GrammaticalCase, string> = {
  nominative: 'Wer?',
  accusative: 'Wen?',
  dative: 'Wem?',
  genitive: 'Wessen?',
};
