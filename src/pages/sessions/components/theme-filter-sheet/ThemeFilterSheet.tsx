import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OptionSheet } from "@/shared/ui/option-sheet/OptionSheet";
import { useUsedThemesQuery } from "../../hooks/useUsedThemesQuery";

type ThemeFilterSheetProps = {
  selectedTheme: string | null;
  onSelect: (theme: string | null) => void;
  onClose: () => void;
};

/** Its query scans every session, so it runs only while the sheet is open. */
export const ThemeFilterSheet = ({
  selectedTheme,
  onSelect,
  onClose,
}: ThemeFilterSheetProps): ReactElement | null => {
  const { t } = useTranslation();
  const { data: themes } = useUsedThemesQuery();

  if (themes === undefined) {
    return null;
  }
  return (
    <OptionSheet
      title={t("sessions.list.filters.theme.label")}
      options={[
        { value: null, label: t("sessions.list.filters.theme.all") },
        ...themes.map((theme) => ({ value: theme, label: theme })),
      ]}
      selectedValue={selectedTheme}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
};
