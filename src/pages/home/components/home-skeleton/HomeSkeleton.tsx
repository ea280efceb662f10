import type { ReactElement } from "react";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";

export const HomeSkeleton = (): ReactElement => (
  <>
    <Skeleton height={156} />
    <Skeleton height={96} />
    <Skeleton height={180} />
  </>
);
