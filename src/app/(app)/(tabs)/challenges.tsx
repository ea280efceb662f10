import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { FUNDAMENTALS } from "@/domain/challenges/fundamental";
import { ChallengesScreen } from "@/pages/challenges/screens/ChallengesScreen";

export default function ChallengesRoute(): ReactElement {
  const params = useLocalSearchParams<{ fundamental?: string }>();
  const fundamental = FUNDAMENTALS.find((name) => name === params.fundamental);
  return <ChallengesScreen routeFundamental={fundamental} />;
}
