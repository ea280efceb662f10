import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getSessionDate, getYear } from "@/domain/time/local-date";
import { formatDate } from "@/lib/i18n/format-date";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { useToday } from "@/shared/hooks/useToday";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { SessionDetail } from "../components/session-detail/SessionDetail";
import { SessionSkeleton } from "../components/session-skeleton/SessionSkeleton";
import { useSessionPreviewQuery } from "../hooks/useSessionPreviewQuery";

export const SessionDetailScreen = ({ sessionId }: { sessionId: string }): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const previewQuery = useSessionPreviewQuery(sessionId);
  const date = previewQuery.data ? getSessionDate(previewQuery.data.session) : undefined;

  return (
    <Screen>
      <ScreenHeader
        title={
          date &&
          formatDate(date, getYear(date) === getYear(today) ? "weekdayDayMonth" : "dayMonthYear")
        }
      >
        {previewQuery.data && (
          <IconButton
            icon={Pencil}
            accessibilityLabel={t("sessions.detail.edit")}
            onPress={() => router.navigate(`/sessions/${sessionId}/edit`)}
          />
        )}
      </ScreenHeader>
      <QueryContent query={previewQuery} skeleton={<SessionSkeleton />}>
        {(preview) => <SessionDetail preview={preview} />}
      </QueryContent>
    </Screen>
  );
};
