import { achievements } from "./en/achievements";
import { auth } from "./en/auth";
import { backup } from "./en/backup";
import { billing } from "./en/billing";
import { challenges } from "./en/challenges";
import { common } from "./en/common";
import { goals } from "./en/goals";
import { home } from "./en/home";
import { insights } from "./en/insights";
import { map } from "./en/map";
import { onboarding } from "./en/onboarding";
import { palette } from "./en/palette";
import { photos } from "./en/photos";
import { portfolio } from "./en/portfolio";
import { profile } from "./en/profile";
import { reminders } from "./en/reminders";
import { sessions } from "./en/sessions";
import { spots } from "./en/spots";

export const en = {
  achievements,
  auth,
  backup,
  billing,
  challenges,
  common,
  goals,
  home,
  insights,
  map,
  onboarding,
  palette,
  photos,
  portfolio,
  profile,
  reminders,
  sessions,
  spots,
} as const;
