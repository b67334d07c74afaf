import type { TsvRecord } from '../../content/tsv';
import { parseVerbNotation } from './verbNotation';

/** Returns the content cells that follow from `notation` (see parseVerbNotation). */
export function createStructureCells(notation: string): TsvRecord {
  const structure = parseVerbNotation(notation);
  return {
    complement: structure.complement ?? '',
    particle: structure.particle ?? '',
    is_particle_bound: structure.isParticleBound ? 'yes' : '',
    base: structure.baseInfinitive,
    present: structure.present.join('|'),
    preterite: structure.preterite.join('|'),
    subjunctive2: structure.subjunctive2.join('|'),
    participle2: structure.participle2.join('|'),
  };
}
