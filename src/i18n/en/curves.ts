export const curves = {
  titles: { loss: 'Weight loss', temperature: 'Temperature', humidity: 'Humidity', ph: 'pH' },
  target: 'Target {{target}}',
  tooFewReadings: 'Add at least two readings',
  latestReading: 'Latest · {{time}}',
  touchHint: 'Touch a chart to read any point.',
  summary:
    '{{title}} chart, {{pointCount}} readings. From {{firstValue}} on {{firstDate}} to {{lastValue}} on {{lastDate}}. Lowest {{lowest}}, highest {{highest}}.',
  estimate: {
    range: 'At this pace it may reach your target between <strong>{{from}} and {{to}}</strong>.',
    singleDay: 'At this pace it may reach your target <strong>around {{from}}</strong>.',
    today: 'today',
    overdue: 'The estimated dates have passed. Add a new weight to see where it stands.',
    tooFewWeights:
      'Weigh it on three days after the baseline to see when it may reach your target.',
    noTrend: 'The weight is not dropping steadily enough to estimate a date for your target.',
  },
  preview: {
    title: 'See how it ages',
    message:
      'Curves of weight loss, temperature, humidity and pH, with your target line and the dates when it may get there.',
  },
  compare: {
    open: 'Compare batches',
    title: 'Compare',
    axisCaption: 'By days since each batch’s baseline',
    chartLabel: 'Weight loss of each batch, by days since its baseline',
    legendValue: '{{loss}} on day {{day}}',
    search: 'Search batches',
    sameRecipe: 'Same recipe',
    pickHeading: 'Choose up to {{count}}',
    limitReached: 'The chart holds {{count}} other batches. Untick one first.',
    emptyTitle: 'Nothing to compare yet',
    emptyMessage: 'Your other batches appear here once they have two weight readings.',
    noMatchTitle: 'No batches found',
    noMatchMessage: 'Try another name. Only batches with two weight readings are listed.',
  },
} as const;
