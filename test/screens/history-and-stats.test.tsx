import { fireEvent, screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';
import { pairedPhone } from '../phone';
import {
  button,
  happen,
  layOutCharts,
  openApp,
  openTab,
  press,
} from '../render';

let phone;

beforeEach(async () => {
  phone = await pairedPhone();
});

describe('History', () => {
  test('groups meals by day, newest first', async () => {
    await phone.addMeal('2027-01-05T08:00Z');
    await phone.addMeal('2027-01-07T08:00Z');
    await phone.addMeal('2027-01-06T08:00Z');
    await openApp(phone, '/history');

    const headings = screen
      .getAllByRole('heading')
      .map((heading) => heading.props.children);
    expect(headings).toEqual([
      'History',
      'Today',
      'Yesterday',
      'Tuesday 5 January',
    ]);
  });

  test('a row has the local time, duration, chews and warnings', async () => {
    await phone.addMeal('2027-01-07T02:31Z', {
      utcOffsetMinutes: 540,
      mealType: 'lunch',
      chews: 3,
      minutes: 12,
      strength: 80,
    });
    await openApp(phone, '/history');

    expect(
      button(/^Lunch, 11.31.*, 12 min, 3 chews, 3 warnings$/),
    ).toBeVisible();
  });

  test('loads older days at the end of the list', async () => {
    for (let day = 10; day <= 24; day += 1)
      await phone.addMeal(`2026-12-${day}T12:00Z`);
    await openApp(phone, '/history');
    const list = () => screen.UNSAFE_getByType(SectionList);
    expect(list().props.sections).toHaveLength(10);

    await happen(() => fireEvent(list(), 'endReached'));
    expect(list().props.sections).toHaveLength(15);
  });

  test('shows a meal that ends while it is open', async () => {
    await phone.startMeal();
    await phone.chewEvery(1000, 7);
    await openApp(phone, '/history');
    await happen(phone.endMeal);

    expect(button(/7 chews/)).toBeVisible();
  });

  test('turns Today into Yesterday at midnight', async () => {
    await phone.addMeal('2027-01-07T08:00Z');
    await openApp(phone, '/history');
    await happen(() => phone.clock.advance(12 * 3_600_000));

    expect(screen.getByText('Yesterday')).toBeVisible();
  });
});

describe('Stats', () => {
  test('compares the headline figures with the period before', async () => {
    await phone.addMeal('2026-12-29T12:00Z', {
      chews: 500,
      minutes: 10,
      strength: 48,
    });
    await phone.addMeal('2027-01-05T12:00Z', {
      chews: 600,
      minutes: 12,
      strength: 45,
    });
    await openApp(phone, '/stats');

    for (const figure of [
      'Total chews: 600, 20% more',
      'Average meal: 12 min, 2 min longer',
      'Average strength: 45, 3 gentler',
      'Warnings: 0, About the same',
    ]) {
      expect(screen.getByLabelText(figure)).toBeVisible();
    }
  });

  test('steps back, and returns to today', async () => {
    await phone.addMeal('2026-12-29T12:00Z');
    await openApp(phone, '/stats');
    await press('Previous week');
    expect(screen.getByLabelText('Total chews: 60')).toBeVisible();

    await press('Today');
    expect(screen.getByText('This week')).toBeVisible();
    expect(button('Next week')).toBeDisabled();
  });

  test('moves on to the new day at midnight', async () => {
    await phone.addMeal('2027-01-07T08:00Z');
    await openApp(phone, '/stats');
    await openTab('Day');
    await happen(() => phone.clock.advance(12 * 3_600_000));

    expect(screen.getByText('No data for this period.')).toBeVisible();
  });

  test('draws a period of all zeros', async () => {
    await phone.addMeal('2027-01-05T12:00Z', { chews: 0 });
    await openApp(phone, '/stats');
    await layOutCharts();

    expect(
      screen.getByLabelText('Chews a day, 1 bar. Highest is Tue 5 Jan: 0.'),
    ).toBeVisible();
    expect(screen.getByLabelText('Average strength: no value.')).toBeVisible();
  });

  test('lets a screen reader step through the bars', async () => {
    await phone.addMeal('2027-01-04T12:00Z', { chews: 100 });
    await phone.addMeal('2027-01-06T12:00Z', { chews: 200 });
    await openApp(phone, '/stats');
    const chart = () =>
      screen.getByRole('adjustable', { name: /^Chews a day/ });
    const swipeUp = () =>
      happen(() =>
        fireEvent(chart(), 'accessibilityAction', {
          nativeEvent: { actionName: 'increment' },
        }),
      );
    await swipeUp();
    await swipeUp();

    expect(chart()).toHaveAccessibilityValue({ text: 'Wed 6 Jan: 200' });
  });
});

describe.each([
  ['/history', 'readPage', /60 chews/],
  ['/stats', 'readPeriod', /Total chews: 60/],
])('%s', (path, read, miasMeal) => {
  beforeEach(() => phone.addMeal('2027-01-07T08:00Z'));

  test('never shows a slow answer for the last profile', async () => {
    const other = await phone.addProfile('Ben');
    const realRead = phone.app.log[read];
    let answer;
    jest
      .spyOn(phone.app.log, read)
      .mockImplementationOnce(
        (...args) =>
          new Promise((resolve) => (answer = () => resolve(realRead(...args)))),
      );
    await openApp(phone, path);

    await happen(() => phone.app.household.activate(other.id));
    await happen(answer);

    expect(screen.getByText(/^No (meals yet|data)/)).toBeVisible();
    expect(screen.queryByLabelText(miasMeal)).toBeNull();
  });

  test('offers Retry after a failed read', async () => {
    jest
      .spyOn(phone.app.log, read)
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await openApp(phone, path);
    await press('Retry');

    expect(screen.getByLabelText(miasMeal)).toBeVisible();
  });
});
