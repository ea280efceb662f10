import type { LocalDate } from "@/domain/records/synced-record";
import { getLocalDate } from "@/domain/time/local-date";
import { useClockValue } from "@/lib/react/useClockValue";

export const useToday = (): LocalDate => useClockValue(getLocalDate);
