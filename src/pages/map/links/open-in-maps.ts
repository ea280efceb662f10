import { openURL } from "expo-linking";
import { Platform } from "react-native";
import type { Coordinates } from "@/domain/records/spot";
import { i18n } from "@/lib/i18n/i18n";
import { showToast } from "@/shared/ui/toast-host/toast-store";

export type NamedLocation = Coordinates & { name: string };

const buildMapsUrl = ({ lat, lng, name }: NamedLocation): string => {
  // encodeURIComponent keeps parentheses, which would end the label of a geo: URI early.
  const label = encodeURIComponent(name).replaceAll("(", "%28").replaceAll(")", "%29");
  return Platform.OS === "android"
    ? `geo:${lat},${lng}?q=${lat},${lng}(${label})`
    : `https://maps.apple.com/?ll=${lat},${lng}&q=${label}`;
};

/** Shows `location` in the phone's own maps app. */
export const openInMaps = async (location: NamedLocation): Promise<void> => {
  try {
    await openURL(buildMapsUrl(location));
  } catch {
    showToast({ message: i18n.t("map.noMapsApp") });
  }
};
