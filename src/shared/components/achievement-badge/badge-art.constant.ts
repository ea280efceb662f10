import type { LucideIcon } from "lucide-react-native";
import Blend from "lucide-react-native/icons/blend";
import BookOpen from "lucide-react-native/icons/book-open";
import Brush from "lucide-react-native/icons/brush";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Clock from "lucide-react-native/icons/clock";
import Compass from "lucide-react-native/icons/compass";
import Crown from "lucide-react-native/icons/crown";
import Eye from "lucide-react-native/icons/eye";
import Flame from "lucide-react-native/icons/flame";
import Footprints from "lucide-react-native/icons/footprints";
import Frame from "lucide-react-native/icons/frame";
import GalleryHorizontal from "lucide-react-native/icons/gallery-horizontal";
import Gauge from "lucide-react-native/icons/gauge";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Heart from "lucide-react-native/icons/heart";
import Hourglass from "lucide-react-native/icons/hourglass";
import Landmark from "lucide-react-native/icons/landmark";
import LibraryBig from "lucide-react-native/icons/library-big";
import MapPin from "lucide-react-native/icons/map-pin";
import Palette from "lucide-react-native/icons/palette";
import Pencil from "lucide-react-native/icons/pencil";
import Shapes from "lucide-react-native/icons/shapes";
import Star from "lucide-react-native/icons/star";
import Sunrise from "lucide-react-native/icons/sunrise";
import Target from "lucide-react-native/icons/target";
import Trees from "lucide-react-native/icons/trees";
import Wheat from "lucide-react-native/icons/wheat";
import type {
  Achievement,
  AchievementCondition,
} from "@/domain/achievements/achievement-catalogue";
import { PIGMENTS } from "@/theme/colors.constant";

export const BADGE_ICONS: Record<Achievement["id"], LucideIcon> = {
  "sessions-1": Brush,
  "sessions-10": Pencil,
  "sessions-50": BookOpen,
  "sessions-250": LibraryBig,
  "hours-10": Hourglass,
  "hours-50": Clock,
  "hours-250": Gauge,
  "streak-3": GalleryHorizontal,
  "streak-7": Flame,
  "streak-30": CalendarCheck,
  "streak-100": Crown,
  "spots-3": Footprints,
  "spots-10": Compass,
  "visits-2": Eye,
  "visits-10": MapPin,
  "visits-25": Wheat,
  "media-3": Blend,
  "media-6": Palette,
  "challenges-1": Target,
  "challenges-10": GraduationCap,
  "challenges-50": Landmark,
  "fundamentals-7": Shapes,
  "portfolio-1": Heart,
  "portfolio-10": Star,
  "portfolio-30": Frame,
  "mornings-10": Sunrise,
  "outdoors-25": Trees,
};

export const BADGE_COLORS: Record<AchievementCondition, string> = {
  sessionCount: PIGMENTS.ultramarine,
  hourCount: PIGMENTS.violet,
  bestStreak: PIGMENTS.red,
  spotCount: PIGMENTS.teal,
  maxVisitCount: PIGMENTS.teal,
  mediumCount: PIGMENTS.rose,
  challengeCount: PIGMENTS.sienna,
  fundamentalCount: PIGMENTS.sienna,
  starredCount: PIGMENTS.ochre,
  morningCount: PIGMENTS.rose,
  outdoorCount: PIGMENTS.green,
};
