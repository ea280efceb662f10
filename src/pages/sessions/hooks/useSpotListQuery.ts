import type { Spot } from "@/domain/records/spot";
import { listSpots } from "@/lib/database/repositories/spot-repository";
import { spots } from "@/lib/database/schema/spots";
import type { LocalQuery } from "@/lib/queries/local-query";
import { useLocalQuery } from "@/lib/queries/local-query";

export const useSpotListQuery = (): LocalQuery<Spot[]> =>
  useLocalQuery({ queryKey: ["spotList"], tables: [spots], read: listSpots });
