import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { SessionDraft } from "@/domain/records/session";
import { isDraftEnded } from "@/domain/sessions/timer";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { useDraftQuery } from "@/shared/hooks/useDraftQuery";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { DraftForm } from "../components/draft-form/DraftForm";
import { SessionSkeleton } from "../components/session-skeleton/SessionSkeleton";

export const DraftScreen = ({ origin }: Pick<SessionDraft, "origin">): ReactElement => {
  const { t } = useTranslation();
  const draftQuery = useDraftQuery(origin);

  return (
    <Screen>
      {!draftQuery.data && <ScreenHeader title={t("sessions.form.title")} exitType="close" />}
      <QueryContent query={draftQuery} skeleton={<SessionSkeleton />}>
        {(draft) =>
          isDraftEnded(draft) ? <DraftForm draft={draft} /> : <Redirect href="/timer" />
        }
      </QueryContent>
    </Screen>
  );
};
