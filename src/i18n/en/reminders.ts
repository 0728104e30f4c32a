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
} as const;
