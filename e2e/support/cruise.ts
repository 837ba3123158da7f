import { dropAnchor } from './anchoring';
import { MOB, startPassage } from './logbook';

/** Rows and tiles carry a summary after their name. */
export const starting = (words) => new RegExp(`^${words}`);

/** From anywhere: a module's page, by way of the More tab. */
export async function openModule(app, name) {
  await app.tab('More');
  // A second tap leads back to the tab's first page.
  await app.tab('More');
  await app.tap(starting(name));
}

export async function fillIn(app, fields) {
  for (const [label, text] of Object.entries(fields)) await app.type(label, text);
}

/** A short cruise, leg by leg. Each calls `look(name)` on the screens worth seeing. */
export const LEGS = {
  async fitOut(app, look) {
    await openModule(app, 'Boat profile');
    await fillIn(app, {
      'Boat name': 'Étoile',
      'Length (m)': '10',
      'Bow height (m)': '1',
      'Persons aboard': '4',
    });
    await look('boat');
    await app.tap('Save');
  },

  async passage(app, look) {
    await startPassage(app);
    await app.tap('Log now');
    await app.sees('1 entry');
    await look('passage');
    await app.tab('Chart');
    await app.tap('Record track');
    for (let leg = 6; leg >= 0; leg--)
      await app.nextFix({ metres: 40 * leg, bearing: 225, speed: 3, heading: 45 });
    await app.sees(/^Recording · 0\.[1-9]/);
    await look('chart');
  },

  async anchor(app, look) {
    await app.tab('Chart');
    await app.tap('Stop track');
    await app.tap('Stop and save');
    await dropAnchor(app, { Length: null, 'Bow height': null });
    await look('watch');
  },

  async drag(app, look) {
    await app.nextFix({ metres: 50 });
    await app.nextFix({ metres: 52 });
    await app.sees('13 m outside the circle, to the N');
    await look('alarm');
  },

  async reAnchor(app, look) {
    await app.tap('Re-anchor');
    await look('question');
    await app.tap('Re-anchor');
    await app.nextFix({ metres: 70, bearing: 90 });
    await app.nextFix({ metres: 70, bearing: 90 });
    await app.sees('Not watching yet');
    await look('re-anchoring');
    await app.tap('Drop anchor here');
    await look('ready');
    await app.tap('Done');
    await app.nextFix({ metres: 90, bearing: 90 });
    await app.sees('20 m');
  },

  async overboard(app, look) {
    await app.nextFix({ metres: 90, bearing: 90 });
    await app.tap(MOB);
    await app.nextFix({ metres: 60, bearing: 90 });
    await app.sees('090°');
    await look('mob');
    await app.tap('MAYDAY call');
    await app.sees('THIS IS Étoile, Étoile, Étoile');
    await look('mayday');
    await app.tap('Back to the compass');
    await app.tap('End incident');
    await app.tap('End and save to the log');
  },

  async service(app, look) {
    await openModule(app, 'Maintenance');
    await app.tap('Add task');
    await fillIn(app, { 'What to do': 'Oil change', 'Every (hours)': '100', 'Last done at (hours)': '200' });
    await look('task-form');
    await app.tap('Save');
    await app.tap(starting('Engine hours'));
    await app.type('Meter reading (h)', '300');
    await look('meter');
    await app.tap('Save');
    await app.sees(/^Due$/);
    await look('maintenance');
    await app.tap(starting('Oil change'));
    await app.tap('Record a service');
    await look('record-form');
    await app.tap('Save');
    await app.sees('400 h');
    await look('task');
  },
};
