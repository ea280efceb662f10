import { secondsInMinute } from "date-fns/constants";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { changeEnd, changeStart } from "@/domain/sessions/edit-times";
import { calculateDurationMin } from "@/domain/sessions/session-times";
import { formatDuration, formatMinutes } from "@/lib/i18n/format-number";
import { Button } from "@/shared/ui/button/Button";
import { FieldError } from "@/shared/ui/field-error/FieldError";
import { LinkButton } from "@/shared/ui/link-button/LinkButton";
import { ListGroup } from "@/shared/ui/list-group/ListGroup";
import { ListRow } from "@/shared/ui/list-row/ListRow";
import { Sheet } from "@/shared/ui/sheet/Sheet";
import type { SessionFieldProps } from "../../form/useSessionForm";
import { BoundaryRow } from "../boundary-row/BoundaryRow";

type TimesSheetProps = SessionFieldProps & { onClose: () => void };

export const TimesSheet = ({ control, onClose }: TimesSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "times" });
  const times = field.value;
  const pausedMinutes = Math.max(1, Math.round(times.pausedSeconds / secondsInMinute));

  return (
    <Sheet title={t("sessions.times.title")} onClose={onClose}>
      <ListGroup>
        <BoundaryRow
          boundary="startedAt"
          times={times}
          onChange={(start) => field.onChange(changeStart(times, start))}
        />
        <BoundaryRow
          boundary="endedAt"
          times={times}
          onChange={(end) => field.onChange(changeEnd(times, end))}
        />
        {times.pausedSeconds > 0 && (
          <ListRow label={t("sessions.times.paused", { duration: formatDuration(pausedMinutes) })}>
            <LinkButton
              label={t("sessions.times.removePause")}
              onPress={() => field.onChange({ ...times, pausedSeconds: 0 })}
            />
          </ListRow>
        )}
        {!fieldState.invalid && (
          <ListRow
            label={t("sessions.times.duration")}
            value={formatMinutes(calculateDurationMin(times))}
          />
        )}
      </ListGroup>
      <FieldError message={fieldState.error?.message} />
      <Button label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
};
