import { expect, test } from "vitest";
import { z } from "zod";

import { createLinesSchema } from "../../src/http/schemas.ts";

test("validates no line after the first that exceeds the limit of 2,500", () => {
  const linesSchema = createLinesSchema(z.object({ catalogItemId: z.string() }));

  const { error } = linesSchema.safeParse(Array.from({ length: 10_000 }, () => ({})));

  expect(error?.issues.filter(({ code }) => code === "invalid_type")).toHaveLength(2_501);
});
