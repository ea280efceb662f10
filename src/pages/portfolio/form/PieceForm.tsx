import { zodResolver } from "@hookform/resolvers/zod";
import xor from "lodash/xor";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { formatSessionTitle } from "@/lib/i18n/format-session";
import { useDiscardGuard } from "@/shared/hooks/useDiscardGuard";
import { Button } from "@/shared/ui/button/Button";
import { Chip } from "@/shared/ui/chip/Chip";
import { ChipGroup } from "@/shared/ui/chip-group/ChipGroup";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";
import { ScreenFooter } from "@/shared/ui/screen-footer/ScreenFooter";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Section } from "@/shared/ui/section/Section";
import { MountedArtwork } from "../components/mounted-artwork/MountedArtwork";
import { useUpdatePieceMutation } from "../hooks/portfolio-mutations";
import type { PieceDetails } from "../hooks/portfolio-queries";
import { pieceSchema } from "./piece-schema";

export const PREVIEW_ASPECT_RATIO = 16 / 9;

export const PieceForm = ({ piece, collections }: PieceDetails): ReactElement => {
  const { t } = useTranslation();
  const pieceMutation = useUpdatePieceMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(pieceSchema),
    defaultValues: {
      artworkTitle: piece.artworkTitle ?? "",
      artworkSurface: piece.artworkSurface ?? "",
      artworkDimensions: piece.artworkDimensions ?? "",
      collectionIds: piece.collectionIds,
    },
  });
  const { field: collectionsField } = useController({ control, name: "collectionIds" });
  const { leaveScreen } = useDiscardGuard(formState.isDirty);

  const savePiece = handleSubmit((values) =>
    pieceMutation.mutate({ id: piece.id, ...values }, { onSuccess: leaveScreen }),
  );

  return (
    <>
      <ScreenScroll>
        <MountedArtwork photo={piece} mountAspectRatio={PREVIEW_ASPECT_RATIO} />
        <FormTextField
          control={control}
          name="artworkTitle"
          label={t("portfolio.details.artworkTitle")}
          placeholder={formatSessionTitle(piece.session)}
        />
        <FormTextField
          control={control}
          name="artworkSurface"
          label={t("portfolio.details.surface")}
          placeholder={t("portfolio.details.surfacePlaceholder")}
          autoCapitalize="none"
        />
        <FormTextField
          control={control}
          name="artworkDimensions"
          label={t("portfolio.details.dimensions")}
          placeholder={t("portfolio.details.dimensionsPlaceholder")}
          autoCapitalize="none"
        />
        {collections.length > 0 && (
          <Section title={t("portfolio.details.collections")}>
            <ChipGroup>
              {collections.map(({ id, name }) => (
                <Chip
                  key={id}
                  role="checkbox"
                  label={name}
                  isSelected={collectionsField.value.includes(id)}
                  onPress={() => collectionsField.onChange(xor(collectionsField.value, [id]))}
                />
              ))}
            </ChipGroup>
          </Section>
        )}
      </ScreenScroll>
      <ScreenFooter>
        <Button label={t("common.save")} isLoading={pieceMutation.isPending} onPress={savePiece} />
      </ScreenFooter>
    </>
  );
};
