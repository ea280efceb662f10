export const billing = {
  title: "See how far\nyou've come",
  earlierArtwork: "Then",
  laterArtwork: "Now",
  free: "Free",
  features: {
    photosPerSession: "Photos per session",
    savedSpots: "Saved spots",
    activeGoals: "Active goals",
    insightDays: "Insights",
    challenges: "Challenges",
    thenAndNow: "Then and now",
  },
  limits: {
    unlimited: "Unlimited",
    days: "{{dayCount}} days",
    allTime: "All time",
    all: "All {{total}}",
    included: "Included",
    excluded: "–",
  },
  featureSummary: "{{feature}}. Free: {{free}}. Premium: {{premium}}.",
  blockingFeatureSummary: "Needs Premium: {{summary}}",
  periods: { year: "Yearly", month: "Monthly" },
  saving: "Save {{percent}}%",
  monthlyPrice: "{{price}} a month",
  cancelAnyTime: "Cancel any time",
  terms: {
    month: "{{price}} a month. Renews until you cancel.",
    year: "{{price}} a year. Renews until you cancel.",
  },
  purchase: "Get Premium",
  restore: "Restore purchases",
  welcome: "Welcome to Premium",
  offlineMessage: "Buying or restoring Premium needs the internet.",
  active: {
    title: "You have Premium",
    message: "Thank you. To change or cancel your plan, go to your phone's store.",
  },
  noPlans: {
    title: "Premium is not on sale yet",
    message: "Everything in the Free column is yours to keep using.",
  },
  plansFailed: "The plans could not be loaded",
  errors: {
    refused: "The store could not complete that. Nothing has changed.",
    timeout:
      "The store is taking too long, so nothing has changed. If you were charged, tap Restore purchases.",
    notFound: "No active subscription was found for this store account.",
    unverified:
      "Your purchase could not be confirmed yet. Pochade will try again, or you can tap Restore purchases.",
  },
} as const;
