import range from "lodash/range";
import type { ReactElement } from "react";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";

const ROW_COUNT = 6;

export const SessionListSkeleton = (): ReactElement => (
  <ScreenScroll>
    <Skeleton width={80} height={20} />
    {range(ROW_COUNT).map((rowIndex) => (
      <Skeleton key={rowIndex} height={76} />
    ))}
  </ScreenScroll>
);
