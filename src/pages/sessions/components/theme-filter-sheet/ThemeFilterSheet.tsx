import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ErrorState } from "@/shared/ui/error-state/ErrorState";
import { OptionSheet } from "@/shared/ui/option-sheet/OptionSheet";
import { Sheet } from "@/shared/ui/sheet/Sheet";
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
  const { data: themes, isError, refetch } = useUsedThemesQuery();
  const title = t("sessions.list.filters.theme.label");

  if (isError) {
    return (
      <Sheet title={title} onClose={onClose}>
        <ErrorState message={t("common.errors.readFailed")} onRetry={refetch} />
      </Sheet>
    );
  }
  if (themes === undefined) {
    return null;
  }
  return (
    <OptionSheet
      title={title}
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
