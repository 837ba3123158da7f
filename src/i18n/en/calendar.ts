export const calendar = {
  open: 'Calendar for {{label}}',
  today: 'Today',
  yesterday: 'Yesterday',
  tomorrow: 'Tomorrow',
  clear: 'No date',
  yearBefore: 'Previous year',
  monthBefore: 'Previous month',
  monthAfter: 'Next month',
  yearAfter: 'Next year',
  example: 'Day, month, year',
  exampleOrMonth: 'Date, or month and year',
  which: 'Which date do you mean?',
  unreadable: 'Type a date from {{first}} to {{last}}, such as 25 Jun 2028, or use the calendar.',
  future: 'That is in the future.',
  // date-fns patterns.
  pattern: { short: 'd MMM yyyy', full: 'EEEE d MMMM yyyy', month: 'MMM yyyy', weekday: 'EEEEEE' },
};
