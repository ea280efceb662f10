import type { ReactElement } from "react";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";

/** The loading layout of a screen that shows one session. */
export const SessionSkeleton = (): ReactElement => (
  <ScreenScroll>
    <Skeleton height={200} />
    <Skeleton width="60%" height={32} />
    <Skeleton height={68} />
    <Skeleton height={40} />
  </ScreenScroll>
);
