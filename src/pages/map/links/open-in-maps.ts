import { Platform } from "react-native";
import type { Coordinates } from "@/domain/records/spot";
import { openExternalUrl } from "@/shared/navigation/open-external-url";

export type NamedLocation = Coordinates & { name: string };

const buildMapsUrl = ({ lat, lng, name }: NamedLocation): string => {
  // encodeURIComponent keeps parentheses, which would end the label of a geo: URI early.
  const label = encodeURIComponent(name).replaceAll("(", "%28").replaceAll(")", "%29");
  return Platform.OS === "android"
    ? `geo:${lat},${lng}?q=${lat},${lng}(${label})`
    : `https://maps.apple.com/?ll=${lat},${lng}&q=${label}`;
};

/** Shows `location` in the phone's own maps app. */
export const openInMaps = (location: NamedLocation): void =>
  openExternalUrl(buildMapsUrl(location));
