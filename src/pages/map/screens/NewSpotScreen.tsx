import { useQuery } from "@tanstack/react-query";
import { type ComponentProps, type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { findMergeCandidate } from "@/domain/spots/spot-proximity";
import type { SpotSummary } from "@/domain/spots/spot-summary";
import { useAccount } from "@/lib/account/AccountContext";
import { listSpotSummaries } from "@/lib/database/repositories/spot-repository";
import { findPreciseCoordinates } from "@/lib/location/read-position";
import type { MapCamera } from "@/lib/services/map-view.types";
import { useServices } from "@/lib/services/ServicesContext";
import { signalSpotEditorClose } from "@/lib/spots/spot-editor-signal";
import { useSpotSummariesQuery } from "@/lib/spots/useSpotSummariesQuery";
import { Screen } from "@/shared/ui/screen/Screen";
import { showToast } from "@/shared/ui/toast-host/toast-store";
import { type MergeChoice, MergeDialog } from "../components/merge-dialog/MergeDialog";
import { SpotForm } from "../components/spot-form/SpotForm";
import type { SpotFields } from "../form/spot-schema";
import { useCreateSpot } from "../hooks/useCreateSpot";

/** Opens on a movable pin at `pinCamera`, or else at the current position. */
export const NewSpotScreen = ({
  pinCamera,
}: {
  pinCamera: MapCamera | undefined;
}): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  const { store } = useAccount();
  const { data: spots = [] } = useSpotSummariesQuery();
  const createSpot = useCreateSpot();
  const [mergePrompt, setMergePrompt] = useState<ComponentProps<typeof MergeDialog> | null>(null);
  const resultSpotIdRef = useRef<string | null>(null);

  // Read once for this screen, because the shared position may be from an earlier place.
  const { data: coordinates = null, isLoading: isLocating } = useQuery({
    queryKey: ["newSpotCoordinates"],
    queryFn: () => findPreciseCoordinates(services),
    enabled: pinCamera === undefined,
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
  });
  const missingPositionKey = isLocating ? "spots.editor.locating" : "spots.editor.noPosition";

  useEffect(() => () => signalSpotEditorClose(resultSpotIdRef.current), []);

  const requestMergeChoice = async (spot: SpotSummary): Promise<MergeChoice> => {
    const choice = await new Promise<MergeChoice>((onChoose) => setMergePrompt({ spot, onChoose }));
    setMergePrompt(null);
    return choice;
  };

  const createOrMergeSpot = async (fields: SpotFields): Promise<string | null> => {
    const existingSpot = findMergeCandidate(await store.read(listSpotSummaries), fields);
    if (existingSpot !== null) {
      const choice = await requestMergeChoice(existingSpot);
      if (choice === "cancel") {
        return null;
      }
      if (choice === "merge") {
        showToast({ message: t("spots.merge.done", { name: existingSpot.name }) });
        return existingSpot.id;
      }
    }
    return createSpot({ ...fields, externalPlaceId: null });
  };

  return (
    <Screen>
      <SpotForm
        title={t("spots.editor.newTitle")}
        defaultValues={{ name: "", type: "other", notes: "" }}
        defaultPosition={{
          coordinates,
          description: t(coordinates ? "spots.editor.currentPosition" : missingPositionKey),
        }}
        initialPinCamera={pinCamera}
        otherSpots={spots}
        onSubmit={async (fields) => {
          resultSpotIdRef.current = await createOrMergeSpot(fields);
          return resultSpotIdRef.current !== null;
        }}
      />
      {mergePrompt && <MergeDialog {...mergePrompt} />}
    </Screen>
  );
};
