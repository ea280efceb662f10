import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isDraftEnded } from "@/domain/sessions/timer";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { useDraftQuery } from "@/shared/hooks/useDraftQuery";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ActiveSession } from "../components/active-session/ActiveSession";
import { DiscardDraftButton } from "../components/discard-draft-button/DiscardDraftButton";
import { SessionSkeleton } from "../components/session-skeleton/SessionSkeleton";

export const TimerScreen = (): ReactElement => {
  const { t } = useTranslation();
  const draftQuery = useDraftQuery("timer");

  return (
    <Screen>
      <ScreenHeader title={t("sessions.timer.title")} exitType="minimize">
        {draftQuery.data && <DiscardDraftButton draftId={draftQuery.data.id} />}
      </ScreenHeader>
      <QueryContent query={draftQuery} skeleton={<SessionSkeleton />}>
        {(draft) =>
          isDraftEnded(draft) ? <Redirect href="/drafts/timer" /> : <ActiveSession draft={draft} />
        }
      </QueryContent>
    </Screen>
  );
};
