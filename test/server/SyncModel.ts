import type { FavouriteRecord } from '@wortfarbe/api-client';
import { supersedesFavourite } from './RecordStore';

export interface OwnerData {
  stars: number[];
  quizzes: number[];
}

/** What one account must end with, from the edits made as its user on any device. */
export class SyncModel {
  private readonly favourites = new Map<number, FavouriteRecord>();
  private readonly playedQuizzes = new Set<number>();
  private readonly resetQuizzes = new Set<number>();

  recordFavourite(favourite: FavouriteRecord): void {
    const latest = this.favourites.get(favourite.entryId);
    if (!latest || supersedesFavourite(favourite, latest)) {
      this.favourites.set(favourite.entryId, favourite);
    }
  }

  recordQuizzes(indexes: number[]): void {
    indexes.forEach((index) => this.playedQuizzes.add(index));
  }

  recordReset(indexes: number[]): void {
    indexes.forEach((index) => this.resetQuizzes.add(index));
  }

  getExpectedData(): OwnerData {
    const stars = [...this.favourites.values()]
      .filter(({ deleted }) => !deleted)
      .map(({ entryId }) => entryId);
    const quizzes = [...this.playedQuizzes].filter((index) => !this.resetQuizzes.has(index));
    const compareNumbers = (first: number, second: number) => first - second;
    return { stars: stars.sort(compareNumbers), quizzes: quizzes.sort(compareNumbers) };
  }
}
