/**
 * Binary search in `items` sorted by `distanceM`. Returns the index of the first item beyond
 * `distanceM`, or `items.length` when there is none.
 */
export function findIndexBeyond(
  items: readonly { distanceM: number }[],
  distanceM: number,
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((items[middleIndex]?.distanceM ?? Infinity) > distanceM) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return lowIndex;
}
