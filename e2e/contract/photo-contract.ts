import { randomUUID } from "node:crypto";
import { expect, test } from "@playwright/test";
import { buildJpeg } from "@test/builders/jpeg";
import { buildPhoto, buildSession } from "@test/builders/records";
import { decode } from "jpeg-js";
import JSZip from "jszip";
import type { ApiClient } from "@/lib/api/api-client";
import {
  downloadPhoto,
  exportAccount,
  pullChanges,
  pushChanges,
  uploadPhoto,
} from "@/lib/api/generated/sdk.gen";
import { type ApiTarget, signIn } from "./api-target";

const uploadJpeg = async (client: ApiClient, photoId: string) =>
  (await uploadPhoto({ client, query: { photoId }, body: new Blob([buildJpeg()]) })).data;

export const definePhotoContract = (target: ApiTarget): void => {
  const createUploadedPhoto = async () => {
    const { client } = await signIn(target);
    const session = buildSession();
    const photo = buildPhoto({ sessionId: session.id, updatedAt: "2024-05-01T10:00:00.000Z" });
    await pushChanges({ client, body: { changes: { sessions: [session], photos: [photo] } } });
    const cursorBeforeUpload = (await pullChanges({ client })).data.cursor;
    const { storageKey } = await uploadJpeg(client, photo.id);
    return { client, photo, storageKey, cursorBeforeUpload };
  };

  test("refuses a file whose record has not been pushed", async () => {
    const { client } = await signIn(target);

    await expect(uploadJpeg(client, randomUUID())).rejects.toMatchObject({ status: 404 });
  });

  test("returns the same key for a repeated upload", async () => {
    const { client, photo, storageKey } = await createUploadedPhoto();

    expect(await uploadJpeg(client, photo.id)).toEqual({ storageKey });
  });

  test("sends the key in the next pull, with updatedAt unchanged", async () => {
    const { client, storageKey, cursorBeforeUpload } = await createUploadedPhoto();

    const { data } = await pullChanges({ client, query: { since: cursorBeforeUpload } });

    expect(data.changes.photos).toMatchObject([
      { storageKey, updatedAt: "2024-05-01T10:00:00.000Z" },
    ]);
  });

  test("keeps the key when the photo is edited", async () => {
    const { client, photo, storageKey } = await createUploadedPhoto();
    const editedPhoto = {
      ...photo,
      artworkTitle: "Low tide",
      updatedAt: "2024-05-02T10:00:00.000Z",
    };

    await pushChanges({ client, body: { changes: { photos: [editedPhoto] } } });

    const { data } = await pullChanges({ client });
    expect(data.changes.photos).toMatchObject([{ storageKey, artworkTitle: "Low tide" }]);
  });

  for (const size of ["full", "thumbnail"] as const) {
    test(`serves the ${size} size as a JPEG`, async () => {
      const { client, photo } = await createUploadedPhoto();

      const { data } = await downloadPhoto({
        client,
        path: { photoId: photo.id },
        query: { size },
      });

      expect(decode(await data.arrayBuffer())).toMatchObject({ width: 16, height: 12 });
    });
  }

  test("answers 404 for another user's photo", async () => {
    const { photo } = await createUploadedPhoto();
    const { client } = await signIn(target);

    await expect(downloadPhoto({ client, path: { photoId: photo.id } })).rejects.toMatchObject({
      status: 404,
    });
  });

  test("links an export to an archive of the photos that needs no token", async () => {
    const { client } = await createUploadedPhoto();

    const { data } = await exportAccount({ client });

    const { pathname } = new URL(String(data.archives[0]?.url));
    const response = await target.fetch(`${target.apiBaseUrl}${pathname}`);
    const archive = await JSZip.loadAsync(await response.arrayBuffer());
    expect(Object.keys(archive.files)).toEqual([expect.stringMatching(/\.jpg$/)]);
  });
};
