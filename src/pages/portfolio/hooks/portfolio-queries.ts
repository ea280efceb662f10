import { type UseInfiniteQueryResult, useInfiniteQuery } from "@tanstack/react-query";
import type { Piece } from "@/domain/portfolio/piece";
import type { Collection } from "@/domain/records/collection";
import { useAccount } from "@/lib/account/AccountContext";
import { listCollections } from "@/lib/database/repositories/collection-repository";
import {
  countPortfolioPieces,
  findPiece,
  listCandidatePieces,
  listPortfolioPieces,
  PIECE_TABLES,
} from "@/lib/database/repositories/portfolio-repository";
import { collections } from "@/lib/database/schema/collections";
import { buildLocalQueryOptions, type LocalQuery, useLocalQuery } from "@/lib/queries/local-query";

const CANDIDATE_PAGE_SIZE = 90;
const FIRST_PAGE_SIZE = 24;

export type Portfolio = { pieces: Piece[]; pieceCount: number; collections: Collection[] };

export type PieceDetails = { piece: Piece; collections: Collection[] };

export const usePortfolioQuery = (pieceLimit?: number): LocalQuery<Portfolio> =>
  useLocalQuery({
    queryKey: ["portfolio", pieceLimit],
    tables: [...PIECE_TABLES, collections],
    read: async (db) => ({
      pieces: await listPortfolioPieces(db, pieceLimit),
      pieceCount: await countPortfolioPieces(db),
      collections: await listCollections(db),
    }),
  });

/** Returns the first pieces while the rest are read, so a large portfolio opens as fast as a small one. */
export const useProgressivePortfolioQuery = (): LocalQuery<Portfolio> => {
  const firstPageQuery = usePortfolioQuery(FIRST_PAGE_SIZE);
  const fullQuery = usePortfolioQuery();
  return fullQuery.data === undefined && !fullQuery.isError ? firstPageQuery : fullQuery;
};

export const usePieceDetailsQuery = (photoId: string): LocalQuery<PieceDetails | null> =>
  useLocalQuery({
    queryKey: ["pieceDetails", photoId],
    tables: [...PIECE_TABLES, collections],
    read: async (db) => {
      const piece = await findPiece(db, photoId);
      return piece && { piece, collections: await listCollections(db) };
    },
  });

export const useCandidatePiecesQuery = (): UseInfiniteQueryResult<Piece[]> => {
  const { store } = useAccount();
  return useInfiniteQuery({
    queryKey: ["candidatePieces"],
    queryFn: ({ pageParam: offset }) =>
      store.read((db) => listCandidatePieces(db, offset, CANDIDATE_PAGE_SIZE)),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, offset) =>
      lastPage.length === CANDIDATE_PAGE_SIZE ? offset + CANDIDATE_PAGE_SIZE : null,
    select: ({ pages }) => pages.flat(),
    ...buildLocalQueryOptions(PIECE_TABLES),
  });
};
