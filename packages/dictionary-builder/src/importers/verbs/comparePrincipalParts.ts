import { getAttachedParticle } from '@wortfarbe/german-grammar';

import { COMPARED_PARTS } from './referenceForms';
import type { FormLookup, PartForms } from './referenceForms';
import type { VerbStructure } from './verbNotation';

interface Comparison {
  /**
   * `agrees`: a source confirms the participle, which shows both separability and conjugation
   * class, and every other part that a source gives is confirmed too. `uncovered`: no source
   * gives the participle.
   */
  result: 'agrees' | 'disagrees' | 'uncovered';
  contentForms: PartForms;
  /** What the sources give for the parts that none of them confirms. */
  conflictingForms: string[];
}

/** Morphy predates the spelling reform (muß). */
function foldSharpS(form: string): string {
  return form.replaceAll('ß', 'ss');
}

export function comparePrincipalParts(parts: VerbStructure, lookups: FormLookup[]): Comparison {
  const addParticle = (form: string) => getAttachedParticle(parts) + form;
  const contentForms = {
    present: parts.present.map(addParticle),
    preterite: parts.preterite.map(addParticle),
    participle2: parts.participle2.map(addParticle),
  };
  const references = lookups.map((lookUpForms) =>
    lookUpForms(addParticle(parts.baseInfinitive), contentForms),
  );
  const conflictingForms = COMPARED_PARTS.flatMap((part) => {
    const referenceForms = references.flatMap((forms) => forms[part]);
    const isConfirmed = referenceForms.some((form) =>
      contentForms[part].map(foldSharpS).includes(foldSharpS(form)),
    );
    return isConfirmed ? [] : [...new Set(referenceForms)];
  });
  if (conflictingForms.length > 0) {
    return { result: 'disagrees', contentForms, conflictingForms };
  }
  const isCovered = references.some((forms) => forms.participle2.length > 0);
  return { result: isCovered ? 'agrees' : 'uncovered', contentForms, conflictingForms };
}
