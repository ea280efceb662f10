import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PieceFilter } from "@/domain/portfolio/piece";
import { Chip } from "@/shared/ui/chip/Chip";
import { ChipGroup } from "@/shared/ui/chip-group/ChipGroup";

type ActiveFiltersProps = { filter: PieceFilter; onChange: (filter: PieceFilter) => void };

export const ActiveFilters = ({ filter, onChange }: ActiveFiltersProps): ReactElement | null => {
  const { t } = useTranslation();
  const { medium, year } = filter;
  if (medium === undefined && year === undefined) {
    return null;
  }

  const renderChip = (field: keyof PieceFilter, name: string): ReactElement => (
    <Chip
      label={name}
      accessibilityLabel={t("portfolio.filter.remove", { name })}
      isSelected
      trailingIcon={X}
      onPress={() => onChange({ ...filter, [field]: undefined })}
    />
  );

  return (
    <ChipGroup>
      {medium !== undefined && renderChip("medium", t(`common.media.${medium}`))}
      {year !== undefined && renderChip("year", String(year))}
    </ChipGroup>
  );
};
