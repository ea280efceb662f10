import { statementSchema } from "./statement-schema";

it.each([
  [18, undefined],
  [19, "Use 18 lines or fewer, so that it fits on the cover"],
])("gives a statement of %i lines the error %p", (lineCount, expectedMessage) => {
  const result = statementSchema.safeParse({ artistStatement: "Low tide\n".repeat(lineCount) });

  expect(result.error?.issues[0]?.message).toBe(expectedMessage);
});
