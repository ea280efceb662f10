import type { FakePermissions, PermissionAnswer } from "@dev/FakePermissions";
import { type Choice, ChoiceRow } from "@dev/panel/choice-row/ChoiceRow";
import upperFirst from "lodash/upperFirst";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import type { PermissionName, PermissionStatus } from "@/lib/services/permission.types";

const PERMISSION_NAMES: PermissionName[] = ["location", "camera", "notifications"];

const ANSWER_CHOICES: Choice<PermissionAnswer>[] = [
  { value: "granted", label: "Granted" },
  { value: "denied", label: "Denied" },
  { value: "blocked", label: "Blocked" },
];

const STATUS_CHOICES: Choice<PermissionStatus>[] = [
  ...ANSWER_CHOICES,
  { value: "undetermined", label: "Not asked" },
];

export const PermissionControls = ({
  permissions,
}: {
  permissions: FakePermissions;
}): ReactElement => {
  const state = useStore(permissions.store);

  const setEveryAnswer = (answer: PermissionAnswer): void => {
    for (const name of PERMISSION_NAMES) {
      permissions.setAnswer(name, answer);
    }
  };

  return (
    <>
      {PERMISSION_NAMES.map((name) => (
        <ChoiceRow
          key={name}
          label={upperFirst(name)}
          choices={STATUS_CHOICES}
          value={state[name].status}
          onChange={(status) => permissions.setStatus(name, status)}
        />
      ))}
      <ChoiceRow
        label="When asked"
        choices={ANSWER_CHOICES}
        value={state.location.answer}
        onChange={setEveryAnswer}
      />
    </>
  );
};
