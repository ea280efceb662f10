import { randomUUID } from "expo-crypto";
import type { Piece } from "@/domain/portfolio/piece";
import {
  deleteCollection,
  insertCollection,
  renameCollection,
} from "@/lib/database/repositories/collection-repository";
import { setPhotoStarred, updatePhoto } from "@/lib/database/repositories/photo-repository";
import { type LocalMutation, useLocalMutation } from "@/lib/queries/local-mutation";

type PieceChange = Pick<Piece, "id"> &
  Partial<Pick<Piece, "artworkTitle" | "artworkSurface" | "artworkDimensions" | "collectionIds">>;

/** Without `id`, it describes a new collection. */
type CollectionChange = { id?: string; name: string };

export const useToggleStarMutation = (): LocalMutation<Piece> =>
  useLocalMutation((db, piece: Piece) => setPhotoStarred(db, piece.id, !piece.inPortfolio));

export const useUpdatePieceMutation = (): LocalMutation<PieceChange> =>
  useLocalMutation((db, { id, ...patch }: PieceChange) => updatePhoto(db, id, patch));

/** The result is the collection's id. */
export const useSaveCollectionMutation = (): LocalMutation<CollectionChange, string> =>
  useLocalMutation(async (db, { id, name }: CollectionChange) => {
    if (id !== undefined) {
      await renameCollection(db, { id, name });
      return id;
    }
    const newId = randomUUID();
    await insertCollection(db, { id: newId, name, createdAt: new Date().toISOString() });
    return newId;
  });

export const useDeleteCollectionMutation = (): LocalMutation<string> =>
  useLocalMutation(deleteCollection);
