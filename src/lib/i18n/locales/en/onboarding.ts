export const onboarding = {
  stepCounter: "Step {{stepNumber}} of {{stepCount}}",
  name: {
    title: "Welcome to Pochade",
    message: "A pochade is a small colour sketch, painted on the spot. What shall we call you?",
    label: "Your name",
    required: "Enter your name",
  },
  media: {
    title: "Your media",
    message: "Pick as many as you like. They come first when you log a session.",
  },
  goal: {
    title: "A first goal",
    message: "Small and regular beats big and rare. You can change it at any time.",
    options: {
      sessions: { label: "3 sessions a week", description: "Build the habit" },
      hours: { label: "2 hours a week", description: "Put in the time" },
      spots: { label: "2 new spots a month", description: "Get out and explore" },
      challenges: { label: "4 challenges a month", description: "Work on the fundamentals" },
      none: { label: "No goal for now", description: "Just paint" },
    },
  },
  location: {
    title: "Where you paint",
    message: "Pochade uses your location only while it is open, and never shows it to anyone else.",
    benefits: {
      spots: {
        label: "Your spots, recognised",
        description: "Start a session and it knows where you are.",
      },
      nearby: {
        label: "New places nearby",
        description: "Parks, gardens and viewpoints within a walk.",
      },
      light: { label: "Today's light", description: "The sun's direction and the golden hour." },
    },
    allow: "Use my location",
    skip: "Not now",
  },
} as const;
