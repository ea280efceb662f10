import { z } from "zod";
import {
  type Coordinates,
  MAX_SPOT_NAME_LENGTH,
  MAX_SPOT_NOTES_LENGTH,
  SPOT_TYPES,
} from "@/domain/records/spot";
import { buildTextSchema } from "@/lib/forms/field-schemas";
import { i18n } from "@/lib/i18n/i18n";

export const spotSchema = z.object({
  name: buildTextSchema(MAX_SPOT_NAME_LENGTH).min(1, i18n.t("spots.editor.nameRequired")),
  type: z.enum(SPOT_TYPES),
  notes: buildTextSchema(MAX_SPOT_NOTES_LENGTH),
});

export type SpotFormValues = z.infer<typeof spotSchema>;

export type SpotFields = SpotFormValues & Coordinates;
