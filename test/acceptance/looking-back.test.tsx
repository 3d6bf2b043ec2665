import { screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts';
import { pairedPhone } from '../phone';
import { layOutCharts, openApp, openTab, press } from '../render';

async function expectHistoryAndStatsEmpty() {
  await openTab('History');
  expect(
    screen.getByText('No meals yet — start one from Measure.'),
  ).toBeVisible();
  await openTab('Stats');
  expect(screen.getByText('No data for this period.')).toBeVisible();
}

test('a new profile has an empty History and empty Stats', async () => {
  await openApp(await pairedPhone());

  await expectHistoryAndStatsEmpty();
});

test('meals on Monday and Wednesday make two bars and the right totals', async () => {
  const phone = await pairedPhone();
  await phone.addMeal('2027-01-04T12:00Z', { chews: 600, minutes: 10 });
  await phone.addMeal('2027-01-06T12:00Z', { chews: 1000, minutes: 20 });
  await openApp(phone, '/stats');
  await openTab('Week');
  await layOutCharts();

  const [chewsChart] = screen.UNSAFE_getAllByType(BarChart);
  expect(chewsChart.props.data.map((bar) => bar.value)).toEqual([
    600, 0, 1000, 0, 0, 0, 0,
  ]);
  expect(screen.getByLabelText('Total chews: 1,600')).toBeVisible();
  expect(screen.getByLabelText('Average meal: 15 min')).toBeVisible();
});

test('deleting a profile takes its three meals out of History and Stats', async () => {
  const phone = await pairedPhone();
  for (const day of ['04', '05', '06'])
    await phone.addMeal(`2027-01-${day}T12:00Z`);
  await openApp(phone, '/history');
  expect(screen.getAllByRole('button', { name: /60 chews/ })).toHaveLength(3);

  await openTab('Settings');
  await press(/^Mia/);
  await press(/^Delete profile/);
  expect(screen.getByText(/3 meals will be deleted too/)).toBeOnTheScreen();
  await press('Delete');

  await expectHistoryAndStatsEmpty();
  expect(phone.rows('meals')).toEqual([]);
});
