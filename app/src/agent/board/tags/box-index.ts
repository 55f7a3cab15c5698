/** A rectangle, in pixels. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface BoxIndex<Item> {
  addItem: (box: Box, item: Item) => void;
  /** Returns an item that overlaps `box` and satisfies `predicate`. */
  findItem: (box: Box, predicate?: (item: Item) => boolean) => Item | undefined;
}

const CELL_SIZE = 64;

export function doBoxesOverlap(a: Box, b: Box): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

export function containsBox(outer: Box, { left, top, right, bottom }: Box): boolean {
  return left >= outer.left && top >= outer.top && right <= outer.right && bottom <= outer.bottom;
}

function listCellKeys({ left, top, right, bottom }: Box): string[] {
  const keys = [];
  for (let column = Math.floor(left / CELL_SIZE); column * CELL_SIZE < right; column++) {
    for (let row = Math.floor(top / CELL_SIZE); row * CELL_SIZE < bottom; row++) {
      keys.push(`${column} ${row}`);
    }
  }
  return keys;
}

/** A uniform grid, so that a query compares only the boxes near it. */
export function createBoxIndex<Item>(): BoxIndex<Item> {
  const cells = new Map<string, { box: Box; item: Item }[]>();
  return {
    addItem(box, item) {
      for (const key of listCellKeys(box)) {
        const entries = cells.get(key) ?? [];
        entries.push({ box, item });
        cells.set(key, entries);
      }
    },
    findItem(box, predicate = () => true) {
      for (const key of listCellKeys(box)) {
        for (const entry of cells.get(key) ?? []) {
          if (doBoxesOverlap(entry.box, box) && predicate(entry.item)) return entry.item;
        }
      }
      return undefined;
    },
  };
}
