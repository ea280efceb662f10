import deburr from "lodash/deburr";
import type { Medium } from "@/domain/records/medium";
import type { Session } from "@/domain/records/session";

export type SessionFilter = {
  searchText: string;
  medium: Medium | null;
  spotId: string | null;
  theme: string | null;
};

export const EMPTY_SESSION_FILTER: SessionFilter = {
  searchText: "",
  medium: null,
  spotId: null,
  theme: null,
};

// iOS keyboards type a curly apostrophe and Android keyboards a straight one.
const normalizeSearchText = (text: string): string =>
  deburr(text.normalize("NFD")).toLowerCase().replaceAll("’", "'");

/** Keeps the sessions whose title and notes hold every word of `searchText`, in any order. */
export const searchSessions = (sessions: Session[], searchText: string): Session[] => {
  const words = normalizeSearchText(searchText).match(/\S+/g);
  if (words === null) {
    return sessions;
  }
  return sessions.filter(({ title, notes }) => {
    const text = normalizeSearchText(`${title ?? ""} ${notes}`);
    return words.every((word) => text.includes(word));
  });
};
