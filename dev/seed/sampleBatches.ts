import type { SeedBatch } from './insertSeedBatch';

// Invented records for the preview and the screenshots. They are not recipes or recommendations.

type SampleReading = [
  dayOffset: number,
  weightG: number | null,
  tempC: number,
  humidityPct: number,
  ph?: number | null,
  note?: string,
];

export const SAMPLE_RECIPE_IDS = { coppa: 'recipe-coppa', tomme: 'recipe-tomme' };

export const SAMPLE_BATCHES: (SeedBatch & { readings: SampleReading[] })[] = [
  {
    id: 'cheddar',
    name: 'Farmhouse cheddar',
    kind: 'cheese',
    stageDayOffsets: [-26, -23],
    fields: { initialWeightG: 2000, targetLossPct: 12, notes: 'Morning milk. Pressed overnight.' },
    rules: [{ task: 'turn', dayOffset: 0, hour: 8, repeatDays: 1, completionCount: 6 }],
    readings: [
      [-23, 1940, 12.1, 84, 5.3],
      [-16, 1872, 11.8, 83],
      [-9, 1829, 12, 85, 5.24],
      [-2, 1800, 11.9, 84],
    ],
  },
  {
    id: 'coppa',
    name: 'Coppa',
    kind: 'charcuterie',
    stageDayOffsets: [-49, -42],
    fields: {
      initialWeightG: 1600,
      targetLossPct: 35,
      recipeId: SAMPLE_RECIPE_IDS.coppa,
      notes: 'Neck from the autumn half pig.\nHangs at the back left, away from the fan.',
    },
    rules: [
      { task: 'weigh', dayOffset: 0, hour: 18, repeatDays: 7, completionCount: 5 },
      { task: 'check_humidity', dayOffset: 2, hour: 9, repeatDays: 3, completionCount: 2 },
    ],
    readings: [
      [-40, 1480, 13.6, 86, 5.82],
      [-35, 1407, 13.1, 84],
      [-28, 1322, 13.3, 81, 5.66, 'Retied the twine'],
      [-21, 1256, 13, 80],
      [-14, 1203, 12.8, 78, 5.6],
      [-7, 1162, 12.5, 76],
    ],
  },
  {
    id: 'tomme',
    name: 'Washed tomme',
    kind: 'cheese',
    stageDayOffsets: [-63, -61],
    fields: { initialWeightG: 1450, targetAgeDays: 90, recipeId: SAMPLE_RECIPE_IDS.tomme },
    rules: [
      { task: 'wash_rind', dayOffset: 0, hour: 18, repeatDays: 3, completionCount: 4 },
      { task: 'turn', dayOffset: 1, hour: 7, repeatDays: 1, completionCount: 3 },
    ],
    readings: [
      [-54, 1412, 12.4, 92],
      [-40, 1378, 12.2, 91],
      [-22, 1349, 12.5, 93],
      [-5, 1331, 12.3, 92],
    ],
  },
  {
    id: 'saucisson',
    name: 'Saucisson',
    kind: 'charcuterie',
    stageDayOffsets: [-66, -64, -3],
    fields: { initialWeightG: 420, targetLossPct: 38 },
    rules: [],
    readings: [
      [-52, 348, 13.2, 80],
      [-31, 296, 12.9, 78],
      [-3, 258, 12.6, 76],
    ],
  },
  {
    id: 'lamb',
    name: 'Lamb prosciutto',
    kind: 'charcuterie',
    stageDayOffsets: [-72, -58],
    fields: { initialWeightG: 2200, targetLossPct: 30 },
    rules: [
      {
        task: 'custom',
        customText: 'Wipe the hook',
        dayOffset: 4,
        hour: 19,
        repeatDays: 14,
        completionCount: 1,
      },
    ],
    readings: [
      [-55, 1960, 12.8, 78],
      [-44, 1845, 12.6, 77],
      [-26, 1874, 12.7, 76],
      [-15, 1822, 12.5, 76],
      [-4, 1779, 12.4, 75],
    ],
  },
  {
    id: 'camembert',
    name: 'Camembert',
    kind: 'cheese',
    stageDayOffsets: [-1],
    fields: {},
    rules: [{ task: 'turn', dayOffset: 0, hour: 9, repeatDays: 1, completionCount: 0 }],
    readings: [],
  },
  {
    id: 'spring-coppa',
    name: 'Spring coppa',
    kind: 'charcuterie',
    stageDayOffsets: [-300, -292, -220, -190],
    fields: {
      initialWeightG: 1380,
      targetLossPct: 35,
      recipeId: SAMPLE_RECIPE_IDS.coppa,
      rating: 4,
      tastingNote: 'Sweet fat and plenty of fennel. A little firm at the edge.',
    },
    rules: [],
    readings: [
      [-288, 1262, 13, 82],
      [-274, 1140, 13.2, 79],
      [-258, 1038, 12.9, 77],
      [-240, 956, 12.7, 76],
      [-220, 889, 12.8, 75],
    ],
  },
  {
    id: 'comte',
    name: 'Comté-style wheel',
    kind: 'cheese',
    stageDayOffsets: [-400, -398, -130, -60],
    fields: { initialWeightG: 3100, rating: 5, tastingNote: 'Hazelnut and brown butter.' },
    rules: [],
    readings: [
      [-330, 2905, 12, 90],
      [-130, 2688, 12, 88],
    ],
  },
];
