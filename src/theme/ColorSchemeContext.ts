import { createContext } from "react";
import type { ColorScheme } from "./colors.constant";

/** The system's scheme, unless the user's setting or an always-dark screen overrides it. */
export const ColorSchemeContext = createContext<ColorScheme>("light");
