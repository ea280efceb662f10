import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useDraftQuery } from "@/shared/hooks/useDraftQuery";

/** At launch, reopens the unsaved timed session, unless a deep link opened another screen. */
export const useResumeSession = (): void => {
  const pathname = usePathname();
  const { data: timerDraft } = useDraftQuery("timer");
  const isLoaded = timerDraft !== undefined;

  const resumeSession = useEffectEvent(() => {
    if (timerDraft && pathname === "/") {
      router.navigate("/timer");
    }
  });

  useEffect(() => {
    if (isLoaded) {
      resumeSession();
    }
  }, [isLoaded]);
};
