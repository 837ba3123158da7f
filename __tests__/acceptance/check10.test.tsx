import { launch, screen, tap } from '../support/app';
import { addTask, setMeter } from '../support/upkeep';

test('a 100 h task last done at 200 h is due when the meter reads 300', async () => {
  await launch();
  await tap('Maintenance');
  await addTask('Change the oil', { 'Every (hours)': '100', 'Last done at (hours)': '200' });
  await setMeter('299,9');
  expect(screen.getByText('Next due: 300 h')).toBeTruthy();
  expect(screen.queryByText('Due')).toBeNull();
  await setMeter('300');
  expect(screen.getByText('Due')).toBeTruthy();
  await tap('Back');
  expect(screen.getByText('1 overdue')).toBeTruthy();
});
