import { z } from 'zod';

import { createListCell, idCell, textCell } from './commonColumns';

/** Abbreviations and informal or old spellings that lead to an entry: z. B., nix, Photo. */
export const spellingRowSchema = z.object({
  id: idCell,
  lemma: textCell,
  spellings: createListCell(textCell, 1),
});
