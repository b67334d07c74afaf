import path from 'node:path';

import { appendDentalEnding, getVerbStem } from '@wortfarbe/german-grammar';
import type { PrincipalParts, VerbParts } from '@wortfarbe/german-grammar';
import { z } from 'zod';

import { createListCell, textCell } from '../../content/commonColumns';
import { readTsvFile } from '../../content/tsv';

export type VerbStructure = PrincipalParts &
  Pick<VerbParts, 'complement' | 'particle' | 'isParticleBound'>;

const variantsCell = createListCell(textCell, 1);

const irregularVerbSchema = z.object({
  infinitive: textCell,
  present: variantsCell,
  preterite: variantsCell,
  subjunctive2: variantsCell,
  participle2: variantsCell,
});

/** Strong, mixed and modal verbs from which all others of their kind are derived. */
export const IRREGULAR_VERBS = new Map(
  readTsvFile(path.join(__dirname, 'irregularVerbs.tsv'), irregularVerbSchema).map(({ row }) => [
    row.infinitive,
    row,
  ]),
);

const NOTATION_PATTERN =
  /^(?:(?<complement>.+) )?(?:(?<particle>[\p{Ll}/]+)(?<separator>[/+]))?(?<prefix>[\p{Ll}_]*_)?(?<irregularMark>\*)?(?<root>\p{Ll}+n)$/u;

/** Verbs in -ieren are stressed on the suffix and take no ge-, unlike zieren or schmieren. */
function hasStressedSuffix(infinitive: string): boolean {
  return /[aeiouyäöü].*ieren$/.test(infinitive);
}

function deriveWeakParts(root: string): PrincipalParts {
  const present = appendDentalEnding(getVerbStem(root));
  return {
    baseInfinitive: root,
    present: [present],
    preterite: [`${present}e`],
    subjunctive2: [`${present}e`],
    participle2: [hasStressedSuffix(root) ? present : `ge${present}`],
  };
}

function getIrregularParts(root: string): PrincipalParts {
  const verb = IRREGULAR_VERBS.get(root);
  if (!verb) {
    throw new Error(`root after * must be listed in irregularVerbs.tsv; received "${root}"`);
  }
  const { infinitive, ...forms } = verb;
  return { baseInfinitive: infinitive, ...forms };
}

/** An unstressed `prefix` replaces the participle's ge-, unless the root has none to lose. */
function addInseparablePrefix(prefix: string, parts: PrincipalParts): PrincipalParts {
  const addPrefix = (form: string) => prefix + form;
  // In gewinnen, gewonnen the ge- belongs to the root; geben, gegeben has both.
  const hasParticiplePrefix = (participle: string) =>
    participle.startsWith(parts.baseInfinitive.startsWith('ge') ? 'geg' : 'ge');
  return {
    baseInfinitive: addPrefix(parts.baseInfinitive),
    present: parts.present.map(addPrefix),
    preterite: parts.preterite.map(addPrefix),
    subjunctive2: parts.subjunctive2.map(addPrefix),
    participle2: parts.participle2.map((participle) =>
      addPrefix(hasParticiplePrefix(participle) ? participle.slice(2) : participle),
    ),
  };
}

/**
 * Derives the principal parts from an infinitive with boundary marks. `/` follows a separable
 * particle, `+` a bound particle and `_` an unstressed prefix; `*` precedes an irregular root:
 * `auf/*stehen`, `not+landen`, `vor/be_reiten`, `_prophezeien`, `Rad *fahren`.
 */
export function parseVerbNotation(notation: string): VerbStructure {
  const groups = NOTATION_PATTERN.exec(notation)?.groups;
  if (!groups?.root) {
    throw new Error(
      `notation must match [words ][particle/][prefix_][*]root; received "${notation}"`,
    );
  }
  const { complement, particle, separator, prefix, irregularMark, root } = groups;
  const rootParts = irregularMark ? getIrregularParts(root) : deriveWeakParts(root);
  return {
    complement: complement ?? null,
    particle: particle?.replaceAll('/', ' ') ?? null,
    isParticleBound: separator === '+',
    ...(prefix ? addInseparablePrefix(prefix.replaceAll('_', ''), rootParts) : rootParts),
  };
}
