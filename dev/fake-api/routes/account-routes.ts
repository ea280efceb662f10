import { randomUUID } from "node:crypto";
import type { FakeAccount } from "@dev/fake-api/FakeAccount";
import type { FakeApi } from "@dev/fake-api/FakeApi";
import { requireToken } from "@dev/fake-api/require-token";
import { addDays } from "date-fns/addDays";
import { Hono } from "hono";
import { HTTPException } from "hono/http-exception";
import JSZip from "jszip";
import sumBy from "lodash/sumBy";
import type { AccountExport, ArchiveLink } from "@/lib/api/generated/types.gen";

export const createAccountRoutes = (api: FakeApi): Hono => {
  const routes = new Hono();
  const accountsByArchiveToken = new Map<string, FakeAccount>();

  const createArchiveLink = (account: FakeAccount, requestUrl: string): ArchiveLink => {
    const token = randomUUID();
    accountsByArchiveToken.set(token, account);
    return {
      url: new URL(`/account/archives/${token}`, requestUrl).href,
      expiresAt: addDays(new Date(), 1).toISOString(),
      photoCount: account.photoFiles.size,
      byteCount: sumBy([...account.photoFiles.values()], (bytes) => bytes.length),
    };
  };

  routes.post("/export", requireToken(api), (context) => {
    const { account } = context.var;
    return context.json({
      exportedAt: new Date().toISOString(),
      user: account.getUser(),
      records: account.getRecords(),
      archives: account.photoFiles.size > 0 ? [createArchiveLink(account, context.req.url)] : [],
    } satisfies AccountExport);
  });

  routes.get("/archives/:token", async (context) => {
    const account = accountsByArchiveToken.get(context.req.param("token"));
    if (account === undefined) {
      throw new HTTPException(404, { message: "archive token is unknown" });
    }
    const zip = new JSZip();
    for (const [photoId, bytes] of account.photoFiles) {
      zip.file(`${photoId}.jpg`, bytes);
    }
    const archive = await zip.generateAsync({ type: "arraybuffer" });
    return context.body(archive, 200, { "Content-Type": "application/zip" });
  });

  routes.delete("/", requireToken(api), (context) => {
    api.deleteAccount(context.var.account.email);
    return context.body(null, 204);
  });

  return routes;
};
