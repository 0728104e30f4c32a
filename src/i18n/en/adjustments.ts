export const adjustments = {
  add: 'Adjust weight',
  edit: 'Edit adjustment',
  save: 'Save adjustment',
  delete: 'Delete adjustment',
  saved: 'Adjustment saved',
  deleted: 'Adjustment deleted',
  typeLabel: 'What changed',
  types: { cut: 'I cut some off', coating: 'I added or removed a coating or wrap' },
  hints: {
    cut: 'The starting weight is scaled to the part that is left, so the loss carries on unchanged.',
    coating: 'Wax, lard or cloth is left out of the loss, like a bowl on the scale.',
  },
  names: { cut: 'Cut', coatingAdded: 'Coating added', coatingRemoved: 'Coating removed' },
  change: '{{before}} to {{after}}',
  weightBefore: 'Weight before',
  weightAfter: 'Weight after',
} as const;
