import type { Spot } from "@/domain/records/spot";
import { findSpot } from "@/lib/database/repositories/spot-repository";
import { spots } from "@/lib/database/schema/spots";
import { type LocalQuery, useLocalQuery } from "@/lib/queries/local-query";

/** The result is null for a deleted spot and for a null `spotId`. */
export const useSpotQuery = (spotId: string | null): LocalQuery<Spot | null> =>
  useLocalQuery({
    queryKey: ["spot", spotId],
    tables: [spots],
    read: async (db) => (spotId === null ? null : findSpot(db, spotId)),
  });
