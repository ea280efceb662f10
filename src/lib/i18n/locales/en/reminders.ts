export const reminders = {
  daily: {
    title: "Time to make something",
    body: "Ten minutes with a pencil counts towards your streak.",
  },
  longSession: { title: "Still painting?", body: "Your timer has been running for three hours." },
} as const;
