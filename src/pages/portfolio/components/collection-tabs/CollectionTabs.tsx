import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Collection } from "@/domain/records/collection";
import { Chip } from "@/shared/ui/chip/Chip";
import { ChipGroup } from "@/shared/ui/chip-group/ChipGroup";
import { CollectionDialog } from "../collection-dialog/CollectionDialog";

type CollectionTabsProps = {
  collections: Collection[];
  selectedId: string | undefined;
  onSelect: (collectionId: string | undefined) => void;
};

export const CollectionTabs = ({
  collections,
  selectedId,
  onSelect,
}: CollectionTabsProps): ReactElement => {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);

  const openNewCollection = (collectionId: string): void => {
    setIsCreating(false);
    onSelect(collectionId);
    router.navigate(`/portfolio/collections/${collectionId}`);
  };

  return (
    <ChipGroup isScrollable>
      <Chip
        role="radio"
        label={t("portfolio.all")}
        isSelected={selectedId === undefined}
        onPress={() => onSelect(undefined)}
      />
      {collections.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
      <Chip
        icon={Plus}
        label={t("portfolio.collection.chip")}
        accessibilityLabel={t("portfolio.collection.create")}
        onPress={() => setIsCreating(true)}
      />
      {isCreating && (
        <CollectionDialog
          collections={collections}
          onSaved={openNewCollection}
          onClose={() => setIsCreating(false)}
        />
      )}
    </ChipGroup>
  );
};
