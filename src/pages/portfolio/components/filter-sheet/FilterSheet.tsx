import uniq from "lodash/uniq";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getPieceYear, type Piece, type PieceFilter } from "@/domain/portfolio/piece";
import { MEDIA } from "@/domain/records/medium";
import { Button } from "@/shared/ui/button/Button";
import { Chip } from "@/shared/ui/chip/Chip";
import { ChipGroup } from "@/shared/ui/chip-group/ChipGroup";
import { Section } from "@/shared/ui/section/Section";
import { Sheet } from "@/shared/ui/sheet/Sheet";

type FilterSheetProps = {
  pieces: Piece[];
  filter: PieceFilter;
  onChange: (filter: PieceFilter) => void;
  onClose: () => void;
};

export const FilterSheet = ({
  pieces,
  filter,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement => {
  const { t } = useTranslation();
  const usedMedia = MEDIA.filter((medium) =>
    pieces.some((piece) => piece.session.medium === medium),
  );
  const usedYears = uniq(pieces.map(getPieceYear)).sort((first, second) => second - first);

  return (
    <Sheet title={t("portfolio.filter.title")} onClose={onClose}>
      <Section title={t("portfolio.filter.medium")}>
        <ChipGroup>
          {[undefined, ...usedMedia].map((medium) => (
            <Chip
              key={String(medium)}
              role="radio"
              label={medium ? t(`common.media.${medium}`) : t("portfolio.all")}
              isSelected={medium === filter.medium}
              onPress={() => onChange({ ...filter, medium })}
            />
          ))}
        </ChipGroup>
      </Section>
      <Section title={t("portfolio.filter.year")}>
        <ChipGroup>
          {[undefined, ...usedYears].map((year) => (
            <Chip
              key={String(year)}
              role="radio"
              label={String(year ?? t("portfolio.all"))}
              isSelected={year === filter.year}
              onPress={() => onChange({ ...filter, year })}
            />
          ))}
        </ChipGroup>
      </Section>
      <Button label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
};
