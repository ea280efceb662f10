import { startOfMinute } from "date-fns/startOfMinute";
import { useClockValue } from "@/lib/react/useClockValue";

export const useCurrentMinute = (): Date =>
  new Date(useClockValue((now) => startOfMinute(now).getTime()));
