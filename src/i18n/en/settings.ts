export const settings = {
  units: {
    title: 'Units',
    temperature: 'Temperature unit',
    weight: 'Weight unit',
    weightUnits: {
      g: 'Grams (g)',
      kg: 'Kilograms (kg)',
      oz: 'Ounces (oz)',
      lb_oz: 'Pounds and ounces (lb oz)',
    },
  },
  display: {
    title: 'Look and feel',
    appearance: 'Appearance',
    appearances: { system: 'System', light: 'Light', dark: 'Dark' },
    largeControls: 'Large controls',
    largeControlsHint: 'Bigger text and buttons, for wet hands',
    haptics: 'Haptics',
    hapticsHint: 'A light tap when you save or finish a task',
  },
  remindersTitle: 'Calendar and widgets',
  data: {
    sectionTitle: 'Privacy',
    title: 'Your log stays on this phone',
    text: 'There is no account and no cloud sync. Your records are kept only through the phone’s own backups, and deleting the app deletes them. A shared PDF cannot be imported back.',
  },
  about: {
    title: 'About',
    privacy: 'Privacy',
    terms: 'Terms',
    version: 'Rindbook {{version}}',
  },
  notice: {
    title: 'Safety notice',
    welcome: 'Welcome to Rindbook',
    firstLaunchTitle: 'Before you start',
    tagline: 'Every wheel and ham, from prep to finished',
    accept: 'I understand',
    craftLog: {
      title: 'This is a craft log',
      text: 'Rindbook records what you measure. It is not food-safety advice, and it never says whether food is safe to eat.',
    },
    curingRisk: {
      title: 'Curing carries real risks',
      text: 'Dry-curing meat can cause serious illness, including botulism. Follow tested recipes and reliable food-safety resources.',
    },
    targets: {
      title: 'Targets are your own',
      text: 'Target ranges, curves and estimates are general craft information, not a safety guarantee.',
    },
    resourcesTitle: 'Food-safety resources',
    resources: {
      curing: {
        subject: 'Curing and smoking',
        publisher: 'National Center for Home Food Preservation',
      },
      botulism: { subject: 'Botulism prevention', publisher: 'CDC' },
      sausages: { subject: 'Sausages and food safety', publisher: 'USDA FSIS' },
      rawMilk: { subject: 'Raw milk', publisher: 'CDC' },
    },
  },
} as const;
