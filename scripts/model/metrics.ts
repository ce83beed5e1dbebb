export function computeShare<Item>(items: Item[], isCounted: (item: Item) => boolean): number {
  return items.filter(isCounted).length / items.length;
}

export function formatPercentage(share: number): string {
  return `${(100 * share).toFixed(1)}%`;
}

/** `ranks` holds the position, from 0, of each photo's class among the suggestions. */
export function formatRankAccuracy(ranks: number[]): string {
  const formatTop = (count: number): string =>
    formatPercentage(computeShare(ranks, (rank) => rank < count));
  return `top-1 ${formatTop(1)}, top-3 ${formatTop(3)}, ${ranks.length} photos`;
}
