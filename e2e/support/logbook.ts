export const MOB = 'MOB: man overboard';

/** Ends on the new passage. */
export async function startPassage(app) {
  await app.tab('Logbook');
  await app.tap('New passage');
  await app.type('Departure port', 'Brest');
  await app.type('Destination port', 'A Coruña');
  await app.type('Skipper', 'Maëlle');
  await app.tap('Start passage');
  await app.sees('Log now');
}
