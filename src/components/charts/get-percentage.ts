/** Rounds down and caps at 100, so that 100 means complete. Returns 0 if totalCount is 0. */
export function getPercentage(count: number, totalCount: number): number {
  return totalCount > 0
    ? Math.min(Math.floor((100 * count) / totalCount), 100)
    : 0;
}
