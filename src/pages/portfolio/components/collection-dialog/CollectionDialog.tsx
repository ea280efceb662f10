import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Collection } from "@/domain/records/collection";
import { Button } from "@/shared/ui/button/Button";
import { Dialog } from "@/shared/ui/dialog/Dialog";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";
import { buildCollectionSchema } from "../../form/collection-schema";
import { useSaveCollectionMutation } from "../../hooks/portfolio-mutations";

type CollectionDialogProps = {
  collections: Collection[];
  /** The collection to rename; without it, the dialog creates one. */
  collection?: Collection;
  onSaved: (collectionId: string) => void;
  onClose: () => void;
};

export const CollectionDialog = ({
  collections,
  collection,
  onSaved,
  onClose,
}: CollectionDialogProps): ReactElement => {
  const { t } = useTranslation();
  const saveMutation = useSaveCollectionMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      buildCollectionSchema(collections.filter(({ id }) => id !== collection?.id)),
    ),
    defaultValues: { name: collection?.name ?? "" },
  });

  const saveCollection = handleSubmit(({ name }) =>
    saveMutation.mutate({ id: collection?.id, name }, { onSuccess: onSaved }),
  );

  return (
    <Dialog
      title={collection ? t("portfolio.collection.rename") : t("portfolio.collection.create")}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("portfolio.collection.name")}
        placeholder={t("portfolio.collection.namePlaceholder")}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => saveCollection()}
      />
      <Button
        label={t("common.save")}
        isLoading={saveMutation.isPending}
        onPress={saveCollection}
      />
      <Button label={t("common.cancel")} variant="secondary" onPress={onClose} />
    </Dialog>
  );
};
