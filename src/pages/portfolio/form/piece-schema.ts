import { z } from "zod";
import {
  MAX_ARTWORK_DIMENSIONS_LENGTH,
  MAX_ARTWORK_SURFACE_LENGTH,
  MAX_ARTWORK_TITLE_LENGTH,
} from "@/domain/records/photo";
import { buildTextSchema } from "@/lib/forms/field-schemas";

const convertEmptyToNull = (text: string): string | null => (text === "" ? null : text);

export const pieceSchema = z.object({
  artworkTitle: buildTextSchema(MAX_ARTWORK_TITLE_LENGTH).transform(convertEmptyToNull),
  artworkSurface: buildTextSchema(MAX_ARTWORK_SURFACE_LENGTH).transform(convertEmptyToNull),
  artworkDimensions: buildTextSchema(MAX_ARTWORK_DIMENSIONS_LENGTH).transform(convertEmptyToNull),
  collectionIds: z.array(z.string()),
});
