import { createContext } from "react";
import { useRequiredContext } from "@/lib/react/useRequiredContext";
import type { Services } from "./services.types";

export const ServicesContext = createContext<Services | null>(null);

export const useServices = (): Services => useRequiredContext(ServicesContext, "ServicesContext");
