import {
  countAskableNouns,
  filterAskableNounIds,
  sampleQuizNounIds,
  sampleWithoutRepetition,
  type Database,
  type NounSource,
} from '@wortfarbe/dictionary';
import { listFavouriteIds } from '../database/favourites';
import { listLookupIds } from '../database/lookups';
import { countDueNouns, listDueNounIds, listMostMissedNouns } from '../database/nounProgress';
import type { UserScope } from '../database/userScope';
import type { QuizSource } from './types';

const CANDIDATES_PER_QUESTION = 8;

export interface SourceContext {
  scope: UserScope;
  dictionary: Database;
  nowMs: number;
}

type ListSource = Exclude<QuizSource, NounSource>;

function isNounSource(source: QuizSource): source is NounSource {
  return source.kind === 'all' || source.kind === 'cefr' || source.kind === 'category';
}

async function listAskableIds(
  { scope, dictionary }: SourceContext,
  source: ListSource,
): Promise<number[]> {
  if (source.kind === 'retry') {
    return source.entryIds;
  }
  if (source.kind === 'mostMissed') {
    return (await listMostMissedNouns(scope)).map((noun) => noun.entryId);
  }
  const favouriteIds = await listFavouriteIds(scope);
  const candidateIds = source.kind === 'recent' ? await listLookupIds(scope) : favouriteIds;
  return filterAskableNounIds(dictionary, candidateIds, favouriteIds);
}

/** Checks a sample of the favourites first, and all of them only if it has too few nouns. */
async function sampleFavouriteNounIds(
  { scope, dictionary }: SourceContext,
  length: number,
  random: () => number,
): Promise<number[]> {
  const favouriteIds = await listFavouriteIds(scope);
  const candidateIds = sampleWithoutRepetition(
    favouriteIds,
    length * CANDIDATES_PER_QUESTION,
    random,
  );
  const candidateNounIds = await filterAskableNounIds(dictionary, candidateIds, candidateIds);
  const nounIds =
    candidateNounIds.length >= length
      ? candidateNounIds
      : await filterAskableNounIds(dictionary, favouriteIds, favouriteIds);
  return sampleWithoutRepetition(nounIds, length, random);
}

export async function countSourceNouns(
  context: SourceContext,
  source: QuizSource,
): Promise<number> {
  if (isNounSource(source)) {
    return countAskableNouns(context.dictionary, source);
  }
  if (source.kind === 'review') {
    return countDueNouns(context.scope, context.nowMs);
  }
  return (await listAskableIds(context, source)).length;
}

/** Returns at most `length` different noun ids: most overdue first for a review, otherwise at random. */
export async function selectQuestionIds(
  context: SourceContext,
  source: QuizSource,
  length: number,
  random: () => number,
): Promise<number[]> {
  if (isNounSource(source)) {
    return sampleQuizNounIds(context.dictionary, source, length, random);
  }
  if (source.kind === 'review') {
    return listDueNounIds(context.scope, context.nowMs, length);
  }
  if (source.kind === 'favourites') {
    return sampleFavouriteNounIds(context, length, random);
  }
  return sampleWithoutRepetition(await listAskableIds(context, source), length, random);
}
