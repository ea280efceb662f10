import type { BillingOutcome, FakeBilling } from "@dev/FakeBilling";
import { type Choice, ChoiceRow } from "@dev/panel/choice-row/ChoiceRow";
import { isFuture } from "date-fns/isFuture";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Button } from "@/shared/ui/button/Button";

const OUTCOME_CHOICES: Choice<BillingOutcome>[] = [
  { value: "success", label: "Succeeds" },
  { value: "cancellation", label: "Is cancelled" },
  { value: "failure", label: "Fails" },
];

const DELAY_CHOICES: Choice<number>[] = [
  { value: 0, label: "None" },
  { value: 3000, label: "3 seconds" },
  { value: 300_000, label: "5 minutes" },
];

export const BillingControls = ({ billing }: { billing: FakeBilling }): ReactElement => {
  const { outcome, delayMs, subscription } = useStore(billing.store);

  return (
    <>
      <ChoiceRow
        label="Purchase"
        choices={OUTCOME_CHOICES}
        value={outcome}
        onChange={(value) => billing.setOutcome(value)}
      />
      <ChoiceRow
        label="Delay"
        choices={DELAY_CHOICES}
        value={delayMs}
        onChange={(value) => billing.setDelayMs(value)}
      />
      <Button
        label="Expire the purchased entitlement"
        variant="secondary"
        size="compact"
        isDisabled={subscription === null || !isFuture(subscription.expiresAt)}
        onPress={() => billing.expireEntitlement()}
      />
    </>
  );
};
