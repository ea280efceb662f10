import Earth from "lucide-react-native/icons/earth";
import MapIcon from "lucide-react-native/icons/map";
import MapPin from "lucide-react-native/icons/map-pin";
import Trees from "lucide-react-native/icons/trees";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { openExternalUrl } from "@/shared/navigation/open-external-url";
import { LinkRow } from "@/shared/ui/link-row/LinkRow";
import { ListGroup } from "@/shared/ui/list-group/ListGroup";
import { ListRow } from "@/shared/ui/list-row/ListRow";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Text } from "@/shared/ui/text/Text";

const SOURCES = [
  { name: "google", icon: MapIcon, termsUrl: "https://www.google.com/help/terms_maps/" },
  { name: "openStreetMap", icon: Trees, termsUrl: "https://www.openstreetmap.org/copyright" },
  { name: "geoNames", icon: Earth, termsUrl: "https://www.geonames.org/about.html" },
] as const;

export const CreditsScreen = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t("profile.credits.title")} />
      <ScreenScroll>
        <Text color="textSecondary">{t("profile.credits.message")}</Text>
        <ListGroup>
          {SOURCES.map(({ name, icon, termsUrl }) => (
            <LinkRow
              key={name}
              icon={icon}
              label={t(`profile.credits.sources.${name}.label`)}
              description={t(`profile.credits.sources.${name}.description`)}
              onPress={() => openExternalUrl(termsUrl)}
            />
          ))}
          <ListRow
            icon={MapPin}
            label={t("profile.credits.sources.seed.label")}
            description={t("profile.credits.sources.seed.description")}
          />
        </ListGroup>
      </ScreenScroll>
    </Screen>
  );
};
