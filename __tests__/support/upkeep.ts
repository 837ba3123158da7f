import { screen, tap, type } from './app';

/** The last is the one on top. */
export const seen = (text) => screen.getAllByText(text).at(-1);

/** Types into the fields of the open form, by label, and saves it. */
export async function saveForm(fields) {
  for (const [label, text] of Object.entries(fields)) await type(label, text);
  await tap('Save');
}

/** From the Maintenance screen. */
export async function addTask(title, fields) {
  await tap('Add task');
  await saveForm({ 'What to do': title, ...fields });
}

export async function setMeter(hours) {
  await tap(/^Engine hours/);
  await saveForm({ 'Meter reading (h)': hours });
}
