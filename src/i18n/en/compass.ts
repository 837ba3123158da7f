export const compass = {
  name: 'Compass, {{reference}}',
  true: { title: 'Phone heading, true', hint: 'The arrow points at the mark.' },
  magnetic: { title: 'Phone heading, magnetic', hint: 'Hold it flat. The arrow is out by the variation.' },
  course: { title: 'Course up (COG)', hint: 'The top is the way the boat is moving.' },
  north: { title: 'North up', hint: 'No heading. Steer the bearing by the boat’s compass.' },
  points: { N: 'N', E: 'E', S: 'S', W: 'W' },
};
