import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { z } from "zod";
import { NewSpotScreen } from "@/pages/map/screens/NewSpotScreen";

const cameraParamsSchema = z
  .object({
    lat: z.coerce.number().min(-90).max(90),
    lng: z.coerce.number().min(-180).max(180),
    zoom: z.coerce.number(),
  })
  .transform(({ zoom, ...center }) => ({ center, zoom }));

export default function NewSpotRoute(): ReactElement {
  return <NewSpotScreen pinCamera={cameraParamsSchema.safeParse(useLocalSearchParams()).data} />;
}
