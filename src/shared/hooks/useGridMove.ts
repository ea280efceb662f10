import { useState } from "react";
import type { ItemMove } from "@/domain/ordering/order-keys";
import type { Database } from "@/lib/database/local-store";
import { useLocalMutation } from "@/lib/queries/local-mutation";

type GridMove = { gridKey: number; writeMove: (move: ItemMove) => void };

/**
 * Stores a move in a Sortable.Grid. The grid shows the dragged order until its data changes, so a
 * failed write changes `gridKey`, which remounts the grid in the stored order.
 */
export const useGridMove = (
  applyMove: (db: Database, move: ItemMove) => Promise<void>,
): GridMove => {
  const [failureCount, setFailureCount] = useState(0);
  const { mutate } = useLocalMutation(applyMove);

  return {
    gridKey: failureCount,
    writeMove: (move) => mutate(move, { onError: () => setFailureCount((count) => count + 1) }),
  };
};
