export const profile = {
  stats: {
    sessions_one: "session",
    sessions_other: "sessions",
    practised: "practised",
    bestStreak: "best streak",
  },
  links: { insights: "Insights", goals: "Goals", achievements: "Achievements" },
  sections: { settings: "Settings", account: "Account" },
  version: "Pochade {{version}}",
  edit: {
    title: "Edit profile",
    emailHint: "You sign in with this address.",
    media: "My media",
    noMedia: "None chosen",
  },
  reminder: {
    title: "Daily reminder",
    off: "Off",
    blocked: "Off – allow in system settings",
    toggle: "Remind me",
    time: "Time",
    timeLabel: "Reminder time",
    hint: "Pochade stays quiet on days when you have already made something.",
  },
  units: {
    title: "Units",
    metric: { label: "Metric", description: "Metres and kilometres" },
    imperial: { label: "Imperial", description: "Feet and miles" },
  },
  appearance: { title: "Appearance", automatic: "Automatic", light: "Light", dark: "Dark" },
  backup: "Backup",
  subscription: {
    title: "Subscription",
    premiumUntil: "Until {{date}}",
    endedOn: "Premium ended on {{date}}",
  },
  password: {
    title: "Password",
    change: "Change",
    unset: "Not set",
    message:
      "We will e-mail a code to {{email}} to confirm that it is you. Your other devices will be signed out.",
    offlineMessage: "Changing your password needs the internet.",
    saved: "Your password is saved",
  },
  export: {
    title: "Export my data",
    heading: "Your work is yours",
    message:
      "Take a copy of every session, spot, goal and note, and an archive of your photos at full size.",
    start: "Prepare my export",
    restart: "Prepare it again",
    offlineMessage: "Your export is made from your backup, so it needs the internet.",
    ready: "Your export is ready",
    incomplete_one: "{{count}} item is missing",
    incomplete_other: "{{count}} items are missing",
    incompleteMessage: "Work that has not been backed up yet is not in this export.",
    viewBackup: "See which",
    records: "Sessions, spots and goals",
    shareRecords: "Share the JSON file",
    shareFailed: "The file could not be shared. Your phone may be full.",
    photos: "Photos",
    downloadArchive: "Download the photo archive",
    downloadArchivePart: "Download part {{partNumber}} of {{partCount}}",
    archiveSize_one: "{{count}} photo · {{megabytes}} MB",
    archiveSize_other: "{{count}} photos · {{megabytes}} MB",
    linkExpiry:
      "Downloads open in your browser. Anyone with the link can use it until {{date}}, {{time}}.",
    noPhotos: "You have no backed-up photos yet.",
  },
  credits: {
    title: "Data credits",
    message: "The map and nearby places are made from these sources.",
    sources: {
      google: { label: "Google Maps", description: "Map imagery © Google and its data providers." },
      openStreetMap: {
        label: "OpenStreetMap",
        description: "Places © OpenStreetMap contributors, under the Open Database Licence.",
      },
      geoNames: {
        label: "GeoNames",
        description: "Places from GeoNames, under Creative Commons Attribution.",
      },
      seed: {
        label: "Pochade's own places",
        description:
          "Model-compiled by an AI from general knowledge, not surveyed. Their positions are approximate.",
      },
    },
  },
  signOut: {
    label: "Sign out",
    title: "Sign out?",
    backedUpMessage: "Your saved work is backed up. Sign in again at any time to carry on.",
    uncheckedMessage:
      "Pochade could not check your backup. Your work stays on this phone until you sign in to this account again.",
    unsyncedMessage_one:
      "{{count}} item has not been backed up. It stays on this phone until you sign in to this account again.",
    unsyncedMessage_other:
      "{{count}} items have not been backed up. They stay on this phone until you sign in to this account again.",
  },
  deletion: {
    title: "Delete account",
    heading: "This cannot be undone",
    consequences: {
      records: {
        label: "Your work is erased",
        description:
          "Every session, photo, spot and goal leaves this phone now, and our servers within 30 days.",
      },
      devices: { label: "You are signed out", description: "At once, on every device." },
      subscription: {
        label: "Billing does not stop by itself",
        description: "If you subscribe, cancel in your phone's store.",
      },
    },
    exportFirst: "Export my data first",
    submit: "Delete my account",
    offlineMessage: "Deleting your account needs the internet.",
    confirmTitle: "Delete everything?",
    confirmMessage: "The account {{email}} and all its work will be gone for good.",
    confirm: "Delete for good",
  },
} as const;
