import type { LucideIcon } from "lucide-react-native";
import Binoculars from "lucide-react-native/icons/binoculars";
import Building2 from "lucide-react-native/icons/building-2";
import Flower2 from "lucide-react-native/icons/flower-2";
import House from "lucide-react-native/icons/house";
import MapPin from "lucide-react-native/icons/map-pin";
import Palette from "lucide-react-native/icons/palette";
import Trees from "lucide-react-native/icons/trees";
import Waves from "lucide-react-native/icons/waves";
import type { SpotType } from "@/domain/records/spot";

export const SPOT_TYPE_ICONS: Record<SpotType, LucideIcon> = {
  park: Trees,
  garden: Flower2,
  viewpoint: Binoculars,
  waterfront: Waves,
  urban: Building2,
  home: House,
  studio: Palette,
  other: MapPin,
};
