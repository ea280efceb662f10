import type { ReactElement } from "react";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";

export const SpotSkeleton = (): ReactElement => (
  <ScreenScroll>
    <Skeleton width="70%" height={52} />
    <Skeleton height={68} />
    <Skeleton height={140} />
    <Skeleton height={170} />
  </ScreenScroll>
);
