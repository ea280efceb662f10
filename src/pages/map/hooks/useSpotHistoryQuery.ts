import type { Spot } from "@/domain/records/spot";
import type { SessionPreview } from "@/domain/sessions/session-preview";
import { loadSessionPreviews } from "@/lib/database/repositories/session-preview-repository";
import { findSpot, listSpotSessions } from "@/lib/database/repositories/spot-repository";
import { photos } from "@/lib/database/schema/photos";
import { sessions } from "@/lib/database/schema/sessions";
import { spots } from "@/lib/database/schema/spots";
import { type LocalQuery, useLocalQuery } from "@/lib/queries/local-query";

/** `visits` are the sessions at `spot`, latest first. */
export type SpotHistory = { spot: Spot; visits: SessionPreview[] };

export const useSpotHistoryQuery = (spotId: string): LocalQuery<SpotHistory | null> =>
  useLocalQuery({
    queryKey: ["spotHistory", spotId],
    tables: [spots, sessions, photos],
    read: async (db) => {
      const spot = await findSpot(db, spotId);
      return (
        spot && { spot, visits: await loadSessionPreviews(db, await listSpotSessions(db, spotId)) }
      );
    },
  });
