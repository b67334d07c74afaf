import {
  AUXILIARIES,
  AUXILIARY_RULES,
  REFLEXIVE_CASES,
  VERB_KINDS,
  formatVerbLemma,
} from '@wortfarbe/german-grammar';
import type { VerbParts } from '@wortfarbe/german-grammar';
import { z } from 'zod';

import {
  commonColumns,
  createEnumCell,
  createListCell,
  optionalTextCell,
  pickCommonFields,
} from './commonColumns';
import type { EntryRow } from './commonColumns';
import { governmentCell } from './governmentCell';

/** The sources that can attest a verb. A row's `origin` names at least one. */
export const VERB_SOURCES = [
  'wikdict',
  'morphy',
  'omw',
  'jmdict',
  'ding',
  'hunspell',
  'openthesaurus',
] as const;
export type VerbSource = (typeof VERB_SOURCES)[number];

const wordCell = z.string().regex(/^\p{Ll}+$/u, 'must be one lower-case word');
const variantsCell = createListCell(wordCell, 1);

function createOptionalEnumCell<const Value extends string>(values: readonly Value[]) {
  return optionalTextCell.pipe(createEnumCell(values).nullable());
}

const verbColumns = {
  ...commonColumns,
  complement: optionalTextCell,
  particle: optionalTextCell,
  is_particle_bound: createOptionalEnumCell(['yes']),
  base: wordCell,
  present: variantsCell,
  preterite: variantsCell,
  subjunctive2: variantsCell,
  participle2: variantsCell,
  auxiliaries: createListCell(createEnumCell(AUXILIARIES), 1),
  auxiliary_rule: createOptionalEnumCell(AUXILIARY_RULES),
  reflexive: createOptionalEnumCell(REFLEXIVE_CASES),
  kind: createOptionalEnumCell(VERB_KINDS),
  government: governmentCell,
};

export const VERB_COLUMN_NAMES = Object.keys(verbColumns);

export const verbRowSchema = z
  .object(verbColumns)
  .transform((row): EntryRow<VerbParts> => ({
    ...pickCommonFields(row),
    grammar: {
      complement: row.complement,
      particle: row.particle,
      isParticleBound: row.is_particle_bound !== null,
      baseInfinitive: row.base,
      present: row.present,
      preterite: row.preterite,
      subjunctive2: row.subjunctive2,
      participle2: row.participle2,
      auxiliaries: row.auxiliaries,
      auxiliaryRule: row.auxiliary_rule,
      reflexiveCase: row.reflexive,
      kind: row.kind ?? 'full',
      government: row.government,
    },
  }))
  .refine((row) => row.lemma === formatVerbLemma(row.grammar), {
    path: ['lemma'],
    message: 'must be composed of reflexive, complement, particle and base',
  })
  .refine(({ grammar }) => grammar.auxiliaries.length > 1 === (grammar.auxiliaryRule !== null), {
    path: ['auxiliary_rule'],
    message: 'must be set exactly if auxiliaries lists two values',
  })
  .refine((row) => VERB_SOURCES.some((source) => row.origin.includes(source)), {
    path: ['origin'],
    message: `must name one of ${VERB_SOURCES.join(', ')}`,
  });
