import fc from "fast-check";
import sortBy from "lodash/sortBy";
import unionBy from "lodash/unionBy";
import {
  buildMove,
  calculateMovedKeys,
  createKeyAfter,
  createKeyBefore,
  type ItemMove,
  type OrderedItem,
} from "./order-keys";

const buildItems = (orderKeys: string[]) =>
  orderKeys.map((orderKey, index) => ({ id: "abcdefgh".charAt(index), orderKey }));

const listIdsAfterMove = (items: OrderedItem[], move: ItemMove) =>
  sortBy(unionBy(calculateMovedKeys(items, move), items, "id"), ["orderKey", "id"]).map(
    ({ id }) => id,
  );

it("creates a key that sorts before the first", () => {
  expect(createKeyBefore("a0")).toBe("Zz");
});

it("creates a key that sorts after the last", () => {
  expect(createKeyAfter("a4")).toBe("a5");
});

it.each([
  { itemId: "c", toIndex: 0, expectedIds: ["c", "a", "b"] },
  { itemId: "a", toIndex: 1, expectedIds: ["b", "a", "c"] },
  { itemId: "a", toIndex: 2, expectedIds: ["b", "c", "a"] },
])("moves $itemId to index $toIndex", ({ itemId, toIndex, expectedIds }) => {
  const items = buildItems(["a0", "a1", "a2"]);

  expect(listIdsAfterMove(items, buildMove(items, itemId, toIndex))).toEqual(expectedIds);
});

it("changes only the moved item's key", () => {
  const items = buildItems(["a0", "a1", "a2"]);

  const movedKeys = calculateMovedKeys(items, { itemId: "c", previousId: "a" });

  expect(movedKeys).toEqual([{ id: "c", orderKey: "a0V" }]);
});

it("drops an item between two equal keys", () => {
  const items = buildItems(["a1", "a1", "a1", "a2"]);

  expect(listIdsAfterMove(items, { itemId: "d", previousId: "a" })).toEqual(["a", "d", "b", "c"]);
});

it("leaves hidden items in order when the move is made in a filtered list", () => {
  const items = buildItems(["a0", "a1", "a2", "a3"]);

  const move = buildMove([{ id: "a" }, { id: "c" }], "a", 1);

  expect(listIdsAfterMove(items, move)).toEqual(["b", "c", "a", "d"]);
});

it("gives the same order as an array move, whichever keys are equal", () => {
  const orderKeys = fc.array(fc.constantFrom("Zz", "a0", "a0V", "a1"), {
    minLength: 1,
    maxLength: 8,
  });

  fc.assert(
    fc.property(orderKeys, fc.nat(), fc.nat(), (keys, fromSeed, toSeed) => {
      const items = sortBy(buildItems(keys), ["orderKey", "id"]);
      const toIndex = toSeed % items.length;
      const expectedIds = items.map(({ id }) => id);
      const [itemId = ""] = expectedIds.splice(fromSeed % items.length, 1);
      expectedIds.splice(toIndex, 0, itemId);

      expect(listIdsAfterMove(items, buildMove(items, itemId, toIndex))).toEqual(expectedIds);
    }),
    { seed: 3, numRuns: 300 },
  );
});
