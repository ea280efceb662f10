import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { LocalQuery } from "@/lib/queries/local-query";
import { NotFoundState } from "@/shared/components/not-found-state/NotFoundState";
import { ErrorState } from "@/shared/ui/error-state/ErrorState";

type QueryContentProps<T> = {
  query: LocalQuery<T | null>;
  skeleton: ReactElement;
  children: (data: T) => ReactNode;
};

/** Renders the loading, error and not-found states of a query, or its data. */
export const QueryContent = <T,>({
  query,
  skeleton,
  children: renderData,
}: QueryContentProps<T>): ReactNode => {
  const { t } = useTranslation();
  if (query.data === null) {
    return <NotFoundState />;
  }
  if (query.data !== undefined) {
    return renderData(query.data);
  }
  return query.isError ? (
    <ErrorState message={t("common.errors.readFailed")} onRetry={query.refetch} />
  ) : (
    skeleton
  );
};
