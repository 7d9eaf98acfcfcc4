/** Inserts `item` into `sortedItems` in place, with O(log n) calls to `compareItems`. */
export function insertSorted<Item>(
  sortedItems: Item[],
  item: Item,
  compareItems: (left: Item, right: Item) => number,
): void {
  let lowIndex = 0;
  let highIndex = sortedItems.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compareItems(sortedItems[middleIndex] as Item, item) <= 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  sortedItems.splice(lowIndex, 0, item);
}
