import { createContext } from "react";
import type { ColorScheme } from "./colors.constant";

/** Overrides the system's scheme for a subtree; null follows the system. */
export const ColorSchemeContext = createContext<ColorScheme | null>(null);
