import type { SpotSummary } from "@/domain/spots/spot-summary";
import { listSpotSummaries } from "@/lib/database/repositories/spot-repository";
import { photos } from "@/lib/database/schema/photos";
import { sessions } from "@/lib/database/schema/sessions";
import { spots } from "@/lib/database/schema/spots";
import { type LocalQuery, useLocalQuery } from "@/lib/queries/local-query";

export const useSpotSummariesQuery = (): LocalQuery<SpotSummary[]> =>
  useLocalQuery({
    queryKey: ["spotSummaries"],
    tables: [spots, sessions, photos],
    read: listSpotSummaries,
  });
