import { router } from "expo-router";
import Calendar from "lucide-react-native/icons/calendar";
import FileText from "lucide-react-native/icons/file-text";
import Images from "lucide-react-native/icons/images";
import MapPin from "lucide-react-native/icons/map-pin";
import Ruler from "lucide-react-native/icons/ruler";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { filterPieces } from "@/domain/portfolio/piece";
import { useProfile } from "@/lib/settings/user-settings";
import { LinkRow } from "@/shared/ui/link-row/LinkRow";
import { ListGroup } from "@/shared/ui/list-group/ListGroup";
import { OptionRow } from "@/shared/ui/option-row/OptionRow";
import { SwitchRow } from "@/shared/ui/switch-row/SwitchRow";
import type { Portfolio } from "../../hooks/portfolio-queries";
import { PAPER_NAMES, type PdfOptions } from "../../pdf/pdf-document";

/** A null `collectionId` selects the whole portfolio. */
export type PdfChoices = PdfOptions & { collectionId: string | null };

type PdfOptionListProps = {
  portfolio: Portfolio;
  choices: PdfChoices;
  onChange: (choices: PdfChoices) => void;
};

export const PdfOptionList = ({
  portfolio,
  choices,
  onChange,
}: PdfOptionListProps): ReactElement => {
  const { t } = useTranslation();
  const { artistStatement } = useProfile();

  const selections = [
    { id: undefined, name: t("portfolio.pdf.wholePortfolio") },
    ...portfolio.collections,
  ];
  const selectionOptions = selections.map(({ id, name }) => ({
    value: id ?? null,
    label: t("portfolio.pdf.selection", {
      name,
      pieceCount: filterPieces(portfolio.pieces, { collectionId: id }).length,
    }),
  }));

  return (
    <ListGroup>
      <OptionRow
        icon={Images}
        title={t("portfolio.pdf.pieces")}
        options={selectionOptions}
        selectedValue={choices.collectionId}
        onSelect={(collectionId) => onChange({ ...choices, collectionId })}
      />
      <LinkRow
        icon={FileText}
        label={t("portfolio.statement.title")}
        value={artistStatement ? t("portfolio.statement.added") : t("portfolio.statement.none")}
        onPress={() => router.navigate("/portfolio/statement")}
      />
      <OptionRow
        icon={Ruler}
        title={t("portfolio.pdf.paper")}
        options={PAPER_NAMES.map((value) => ({
          value,
          label: t(`portfolio.pdf.paperSizes.${value}`),
        }))}
        selectedValue={choices.paperName}
        onSelect={(paperName) => onChange({ ...choices, paperName })}
      />
      <SwitchRow
        icon={Calendar}
        label={t("portfolio.pdf.showDates")}
        isOn={choices.hasDates}
        onChange={(hasDates) => onChange({ ...choices, hasDates })}
      />
      <SwitchRow
        icon={MapPin}
        label={t("portfolio.pdf.showSpotNames")}
        isOn={choices.hasSpotNames}
        onChange={(hasSpotNames) => onChange({ ...choices, hasSpotNames })}
      />
    </ListGroup>
  );
};
