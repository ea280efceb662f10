import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import type { Control, UseFormReturn } from "react-hook-form";
import { useForm } from "react-hook-form";
import type { EditableFields, SessionFormValues } from "./session-schema";
import { sessionSchema, toFormValues } from "./session-schema";

export type SessionFormApi = UseFormReturn<SessionFormValues>;

export type SessionFieldProps = { control: Control<SessionFormValues> };

export const useSessionForm = (initialFields: EditableFields): SessionFormApi => {
  const form = useForm<SessionFormValues>({
    resolver: zodResolver(sessionSchema),
    defaultValues: toFormValues(initialFields),
    mode: "onChange",
  });
  const { trigger } = form;

  // A draft can be invalid from the start, such as a timer that ran overnight.
  useEffect(() => {
    void trigger();
  }, [trigger]);

  return form;
};
