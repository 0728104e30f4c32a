export const curves = {
  titles: { loss: 'Weight loss', temperature: 'Temperature', humidity: 'Humidity', ph: 'pH' },
  target: 'Target {{target}}',
  tooFewReadings: 'Add at least two readings',
  summary:
    '{{title}} chart, {{pointCount}} readings. From {{firstValue}} on {{firstDate}} to {{lastValue}} on {{lastDate}}. Lowest {{lowest}}, highest {{highest}}.',
} as const;
