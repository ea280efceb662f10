import type { ReactElement } from "react";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { SessionEditor } from "../components/session-editor/SessionEditor";
import { SessionSkeleton } from "../components/session-skeleton/SessionSkeleton";
import { useSessionSnapshotQuery } from "../hooks/useSessionSnapshotQuery";

export const EditSessionScreen = ({ sessionId }: { sessionId: string }): ReactElement => {
  const sessionQuery = useSessionSnapshotQuery(sessionId);

  return (
    <Screen>
      {!sessionQuery.data && <ScreenHeader exitType="close" />}
      <QueryContent query={sessionQuery} skeleton={<SessionSkeleton />}>
        {(session) => <SessionEditor session={session} />}
      </QueryContent>
    </Screen>
  );
};
