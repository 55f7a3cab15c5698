/** Returns the first item with the minimum cost, or undefined if every cost is Infinity. */
export function findMinBy<Item>(
  items: Iterable<Item>,
  getCost: (item: Item) => number,
): Item | undefined {
  let minItem: Item | undefined;
  let minCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < minCost) {
      minItem = item;
      minCost = cost;
    }
  }
  return minItem;
}
