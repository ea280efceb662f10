import type { SignedInEnv } from "@dev/fake-api/require-token";
import { Hono } from "hono";
import { HTTPException } from "hono/http-exception";
import { z } from "zod";
import type { UploadResult } from "@/lib/api/generated/types.gen";

const JPEG_MEDIA_TYPE = "image/jpeg";

const uploadQuerySchema = z.object({ photoId: z.string() });

export const photoRoutes = new Hono<SignedInEnv>()
  .post("/", async (context) => {
    const { photoId } = uploadQuerySchema.parse(context.req.query());
    if (context.req.header("Content-Type") !== JPEG_MEDIA_TYPE) {
      const message = `expected a body with Content-Type ${JPEG_MEDIA_TYPE}`;
      throw new HTTPException(415, { message });
    }
    const bytes = new Uint8Array(await context.req.arrayBuffer());
    const storageKey = context.var.account.storePhotoFile(photoId, bytes);
    if (storageKey === null) {
      throw new HTTPException(404, { message: `photoId ${photoId} has no record` });
    }
    return context.json({ storageKey } satisfies UploadResult);
  })
  .get("/:photoId", (context) => {
    const photoId = context.req.param("photoId");
    const bytes = context.var.account.photoFiles.get(photoId);
    if (bytes === undefined) {
      throw new HTTPException(404, { message: `photoId ${photoId} has no stored file` });
    }
    return context.body(bytes, 200, { "Content-Type": JPEG_MEDIA_TYPE });
  });
