import type { ReactElement } from "react";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";

export const SpotSkeleton = (): ReactElement => (
  <>
    <Skeleton width="70%" height={52} />
    <Skeleton height={68} />
    <Skeleton height={160} />
    <Skeleton height={112} />
  </>
);
