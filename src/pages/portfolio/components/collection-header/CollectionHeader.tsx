import { router } from "expo-router";
import Images from "lucide-react-native/icons/images";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Collection } from "@/domain/records/collection";
import { useDestructiveAction } from "@/shared/hooks/useDestructiveAction";
import { MenuSheet } from "@/shared/ui/menu-sheet/MenuSheet";
import { SectionHeader } from "@/shared/ui/section-header/SectionHeader";
import { useDeleteCollectionMutation } from "../../hooks/portfolio-mutations";
import { CollectionDialog } from "../collection-dialog/CollectionDialog";

type CollectionHeaderProps = { collection: Collection; collections: Collection[] };

export const CollectionHeader = ({
  collection,
  collections,
}: CollectionHeaderProps): ReactElement => {
  const { t } = useTranslation();
  const confirmAction = useDestructiveAction();
  const { mutate: deleteCollection } = useDeleteCollectionMutation();
  const [openOverlay, setOpenOverlay] = useState<"menu" | "rename" | null>(null);
  const closeOverlay = (): void => setOpenOverlay(null);

  const confirmDeletion = (): Promise<void> =>
    confirmAction({
      title: t("portfolio.collection.deleteTitle", { name: collection.name }),
      message: t("portfolio.collection.deleteMessage"),
      confirmLabel: t("common.delete"),
      onConfirm: () => deleteCollection(collection.id),
    });

  const menuItems = [
    {
      icon: Images,
      label: t("portfolio.collection.choosePieces"),
      onPress: () => router.navigate(`/portfolio/collections/${collection.id}`),
    },
    {
      icon: Pencil,
      label: t("portfolio.collection.rename"),
      onPress: () => setOpenOverlay("rename"),
    },
    {
      icon: Trash,
      label: t("portfolio.collection.delete"),
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];

  return (
    <>
      <SectionHeader
        title={collection.name}
        action={{
          label: t("common.edit"),
          accessibilityLabel: t("portfolio.collection.options"),
          onPress: () => setOpenOverlay("menu"),
        }}
      />
      {openOverlay === "menu" && (
        <MenuSheet title={collection.name} items={menuItems} onClose={closeOverlay} />
      )}
      {openOverlay === "rename" && (
        <CollectionDialog
          collections={collections}
          collection={collection}
          onSaved={closeOverlay}
          onClose={closeOverlay}
        />
      )}
    </>
  );
};
