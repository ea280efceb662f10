import type { DemoAccount } from "./demo.types";
import { MARA_PAINTINGS } from "./mara-paintings";
import { MARA_STUDIES } from "./mara-studies";

export const DEMO_PASSWORD = "pochade-demo";

/** Several months of practice in Lisbon. */
export const PREMIUM_DEMO_ACCOUNT: DemoAccount = {
  email: "mara@example.com",
  isPremium: true,
  profile: {
    displayName: "Mara",
    media: ["watercolour", "oil", "gouache"],
    artistStatement: "I paint the same few miles of the Tagus, in every kind of light.",
  },
  spots: [
    {
      name: "Harbour wall",
      type: "waterfront",
      lat: 38.7057,
      lng: -9.1404,
      notes: "Shade by the steps until eleven. Best at low tide.",
    },
    {
      name: "Santa Luzia terrace",
      type: "viewpoint",
      lat: 38.7117,
      lng: -9.1303,
      notes: "Empty before nine. The tiled bench is the right height.",
    },
    { name: "Estrela garden", type: "garden", lat: 38.7147, lng: -9.1594, notes: "" },
    { name: "Kitchen table", type: "home", lat: 38.7165, lng: -9.1462, notes: "" },
    { name: "Monsanto ridge", type: "park", lat: 38.7286, lng: -9.1876, notes: "Bring water." },
    { name: "Jamor bridge", type: "park", lat: 38.7006, lng: -9.2513, notes: "" },
    { name: "Reed beds", type: "waterfront", lat: 38.7858, lng: -9.0925, notes: "" },
    { name: "Guia lighthouse", type: "viewpoint", lat: 38.6956, lng: -9.4464, notes: "" },
  ],
  goals: [
    { type: "sessionsPerWeek", target: 4, targetUnit: "count" },
    { type: "minutesPerWeek", target: 6, targetUnit: "hours" },
    { type: "newSpotsPerMonth", target: 2, targetUnit: "count" },
  ],
  sessions: [...MARA_PAINTINGS, ...MARA_STUDIES],
};

export const FREE_DEMO_ACCOUNT: DemoAccount = {
  email: "tomas@example.com",
  isPremium: false,
  profile: { displayName: "Tomás", media: ["pencil", "ink"], artistStatement: "" },
  spots: [{ name: "Ferry quay", type: "waterfront", lat: 38.7051, lng: -9.1453, notes: "" }],
  goals: [{ type: "sessionsPerWeek", target: 3, targetUnit: "count" }],
  sessions: [
    {
      title: "Masts",
      daysAgo: 1,
      startHour: 13,
      durationMin: 30,
      medium: "pencil",
      spotName: "Ferry quay",
      themes: ["boats"],
      palette: [],
      artNames: ["harbour-pencil"],
    },
    {
      title: null,
      daysAgo: 4,
      startHour: 21,
      durationMin: 15,
      medium: "ink",
      themes: [],
      palette: [],
    },
  ],
};

export const DEMO_ACCOUNTS = [PREMIUM_DEMO_ACCOUNT, FREE_DEMO_ACCOUNT];
