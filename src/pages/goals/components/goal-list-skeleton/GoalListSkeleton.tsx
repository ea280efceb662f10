import type { ReactElement } from "react";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";

const CARD_HEIGHT = 176;

export const GoalListSkeleton = (): ReactElement => (
  <>
    <Skeleton height={CARD_HEIGHT} />
    <Skeleton height={CARD_HEIGHT} />
  </>
);
