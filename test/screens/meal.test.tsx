import { fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { LineChart } from 'react-native-gifted-charts';
import { Path } from 'react-native-svg';
import { measuringPhone, pairedPhone } from '../phone';
import {
  button,
  happen,
  layOutCharts,
  measureButton,
  openApp,
  press,
  type,
} from '../render';

let phone;

describe('Meal Summary', () => {
  async function endMealOf(strengths) {
    phone = await measuringPhone();
    for (const strength of strengths)
      await phone.chewEvery(10_000, 1, strength);
    await openApp(phone);
    await press('End meal');
  }
  const endUsualMeal = () => endMealOf([40, 40, 60, 80]);

  test('Save keeps the type and note, and returns to Measure', async () => {
    await endUsualMeal();
    await press(/^Meal type/);
    await press('Lunch', 'radio');
    await type('Note', ' Crunchy apples ');
    await press('Save');

    expect(phone.storedMeal()).toMatchObject({
      mealType: 'lunch',
      note: 'Crunchy apples',
    });
    expect(button(/^Last meal: Lunch/)).toBeVisible();
  });

  test('compares the meal with both targets', async () => {
    await endUsualMeal();

    expect(
      screen.getByLabelText('At least 20 minutes: 19 min short'),
    ).toBeVisible();
    expect(screen.getByLabelText('At most 60 a minute: Reached')).toBeVisible();
  });

  test('shows the share of each zone', async () => {
    await endUsualMeal();

    for (const share of ['50% gentle', '25% firm', '25% too strong']) {
      expect(screen.getByText(share)).toBeVisible();
    }
  });

  test('suggests the sensor check when many chews were too strong', async () => {
    await endMealOf([40, 40, 80]);

    expect(
      button(/^Check the sensor, Many chews were too strong/),
    ).toBeVisible();
  });

  test('leaving without Save keeps the meal', async () => {
    await endUsualMeal();
    await happen(() => router.back());

    expect(button(/^Last meal.*4 chews/)).toBeVisible();
  });

  test('asks before a typed note is lost', async () => {
    await endUsualMeal();
    await type('Note', 'Soup');
    await happen(() => router.back());
    await press('Keep editing');

    expect(screen.getByDisplayValue('Soup')).toBeVisible();
  });

  test('refuses a note of 201 characters', async () => {
    await endUsualMeal();
    await type('Note', 'x'.repeat(201));
    await press('Save');

    expect(screen.getByText(/This one has 201/)).toBeVisible();
    expect(phone.storedMeal().note).toBeNull();
  });

  test('a failed save keeps the note for Retry', async () => {
    await endUsualMeal();
    await type('Note', 'Soup');
    phone.disk.setWriteMode('failing');
    await press('Save');
    phone.disk.setWriteMode('working');
    await press('Retry');

    expect(phone.storedMeal().note).toBe('Soup');
  });

  test('Discard deletes nothing before it is confirmed', async () => {
    await endUsualMeal();
    await press('Discard');
    await press('Keep meal');

    expect(phone.rows('meals')).toHaveLength(1);
  });

  test('a confirmed Discard leaves no trace of the meal', async () => {
    await endUsualMeal();
    await press('Discard');
    await press('Discard meal');

    expect([
      ...phone.rows('meals'),
      ...phone.rows('chew_events'),
      ...phone.rows('warning_events'),
    ]).toEqual([]);
    expect(measureButton()).toBeVisible();
  });

  test('a very short meal can be kept', async () => {
    await endMealOf([40]);
    await press('Keep meal');
    await press('Save');

    expect(button(/^Last meal.*1 chew/)).toBeVisible();
  });
});

describe('Meal Detail', () => {
  async function openMeal(meal) {
    phone = await pairedPhone();
    await phone.addMeal('2027-01-07T08:00Z', meal);
    await openApp(phone);
    await press(/^Last meal/);
    await layOutCharts();
  }
  const drawnValues = () =>
    screen
      .UNSAFE_queryByType(LineChart)
      ?.props.data.map((point) => point.value) ?? [];

  test.each([0, 1, 2])('draws a meal of %i chews', async (chews) => {
    await openMeal({ chews });

    expect(drawnValues().filter((value) => value === 40)).toHaveLength(chews);
  });

  test('draws 12,000 chews from at most 300 points, however many pauses part them', async () => {
    const chews = Array.from({ length: 12_000 }, (_, index) => ({
      gapMs: 850,
      strength: 40,
      pauseAfterMs: index % 50 === 0 ? 1000 : 0,
    }));
    await openMeal({ exactChews: chews });

    expect(drawnValues()).toContain(40);
    expect(drawnValues().length).toBeLessThanOrEqual(300);
  });

  test('shows "–" for the strength of a meal without chews', async () => {
    await openMeal({ chews: 0 });

    expect(
      screen.getByLabelText('Average strength: no value'),
    ).toHaveTextContent(/–/);
  });

  test('hands the phone only valid SVG paths, since Android crashes on any other', async () => {
    await openMeal({ chews: 30 });

    const paths = within(screen.getByTestId('plot')).UNSAFE_getAllByType(Path);
    expect(paths.map((path) => path.props.d).join(' ')).toMatch(
      /^[ML\d\s.e-]+$/,
    );
  });

  test('shows the value on a tap', async () => {
    await openMeal({ chews: 2, strength: 47 });
    await happen(() =>
      fireEvent(screen.getByRole('adjustable'), 'responderRelease', {
        nativeEvent: { locationX: 150 },
      }),
    );

    expect(screen.getByText('47 at 0:30')).toBeVisible();
  });

  test('shows an edit at once', async () => {
    await openMeal({ mealType: 'lunch' });
    await press(/^Meal type and note/);
    await press(/^Meal type/);
    await press('Breakfast', 'radio');
    await type('Note', 'Toast');
    await press('Save');

    expect(button('Meal type and note, Breakfast · Toast')).toBeVisible();
  });

  test('deletes the meal after a confirmation', async () => {
    await openMeal({});
    await press('Delete meal');
    await press('Delete');

    expect(phone.rows('meals')).toEqual([]);
    expect(measureButton()).toBeVisible();
    expect(screen.queryByText(/^Last meal/)).toBeNull();
  });

  test('a link to a meal that is gone says so, and leads back', async () => {
    await openApp(await pairedPhone(), '/meal/gone');
    expect(screen.getByText('This meal is no longer here')).toBeVisible();

    await press('Go back');
    expect(measureButton()).toBeVisible();
  });
});
