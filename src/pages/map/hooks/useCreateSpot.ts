import { randomUUID } from "expo-crypto";
import { useState } from "react";
import type { Spot } from "@/domain/records/spot";
import type { NewRecord } from "@/domain/records/synced-record";
import { insertSpot } from "@/lib/database/repositories/spot-repository";
import { useLocalMutation } from "@/lib/queries/local-mutation";
import { useRequireSpotCapacity } from "@/shared/hooks/useRequireSpotCapacity";

type CreateSpot = (fields: Omit<NewRecord<Spot>, "id" | "createdAt">) => Promise<string | null>;

/** The returned function resolves to the new spot's id, or to null at the limit or on a failure. */
export const useCreateSpot = (): CreateSpot => {
  const requireSpotCapacity = useRequireSpotCapacity();
  const insertMutation = useLocalMutation(insertSpot);
  // One id for each mounted caller, so a double tap saves one spot.
  const [spotId] = useState(() => randomUUID());

  return async (fields) => {
    if (!(await requireSpotCapacity())) {
      return null;
    }
    const spot = { ...fields, id: spotId, createdAt: new Date().toISOString() };
    // The mutation reports its own failure in a toast.
    return insertMutation.mutateAsync(spot).then(
      () => spotId,
      () => null,
    );
  };
};
