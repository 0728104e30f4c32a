export const reminders = {
  tasks: {
    turn: 'Turn the wheel',
    wash_rind: 'Wash the rind',
    weigh: 'Weigh in',
    check_humidity: 'Check humidity',
    custom: 'Something else',
  },
  done: 'Done',
  dueSince: 'Due since {{time}}',
  dueForDays_one: 'Due since yesterday',
  dueForDays_other: 'Due for {{count}} days',
  validation: {
    customTextRequired: 'Say what needs doing',
    repeatRange: 'Repeat every {{min}}–{{max}} whole days',
    offsetRange: 'Start after {{min}}–{{max}} whole days',
    endsBeforeStart: 'The last day cannot be before the reminder is next due',
    batchFinished: 'This batch is finished. Reopen it to use reminders',
  },
} as const;
