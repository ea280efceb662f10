import type { ReactElement, ReactNode } from "react";
import { useColorScheme } from "react-native";
import { ColorSchemeContext } from "./ColorSchemeContext";

/** Holds the only subscription to the system's scheme, so every part changes in one render. */
export const SystemColorSchemeProvider = ({ children }: { children: ReactNode }): ReactElement => {
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  return <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>;
};
