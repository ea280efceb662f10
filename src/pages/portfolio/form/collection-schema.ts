import { z } from "zod";
import { type Collection, MAX_COLLECTION_NAME_LENGTH } from "@/domain/records/collection";
import { buildTextSchema } from "@/lib/forms/field-schemas";
import { i18n } from "@/lib/i18n/i18n";

export const buildCollectionSchema = (
  otherCollections: Collection[],
): z.ZodObject<{ name: z.ZodString }> => {
  const takenNames = otherCollections.map(({ name }) => name.toLowerCase());
  return z.object({
    name: buildTextSchema(MAX_COLLECTION_NAME_LENGTH)
      .min(1, i18n.t("portfolio.collection.nameRequired"))
      .refine(
        (name) => !takenNames.includes(name.toLowerCase()),
        i18n.t("portfolio.collection.nameTaken"),
      ),
  });
};
