import { z } from "zod";
import { MAX_ARTIST_STATEMENT_LENGTH } from "@/domain/records/profile";
import { buildTextSchema } from "@/lib/forms/field-schemas";
import { i18n } from "@/lib/i18n/i18n";

// With more lines, a statement of the maximum length can overflow a US Letter cover.
const MAX_LINE_COUNT = 18;

export const statementSchema = z.object({
  artistStatement: buildTextSchema(MAX_ARTIST_STATEMENT_LENGTH).refine(
    (statement) => statement.split("\n").length <= MAX_LINE_COUNT,
    i18n.t("portfolio.statement.tooManyLines", { maxCount: MAX_LINE_COUNT }),
  ),
});
