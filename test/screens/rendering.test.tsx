import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { happen, openApp, openTab } from '../render';
import HistoryRoute from '@/app/(tabs)/history';
import SettingsRoute from '@/app/(tabs)/settings';
import StatsRoute from '@/app/(tabs)/stats';
import { CountAndGauge } from '@/components/measure/count-and-gauge';
import { MeasureHeader } from '@/components/measure/measure-header';
import { MessageSlot } from '@/components/measure/message-slot';
import { TimeAndPace } from '@/components/measure/time-and-pace';
import { measuringPhone } from '../phone';

const rendered = new Set();

function Watched({ id, children }) {
  return (
    <Profiler id={id} onRender={() => rendered.add(id)}>
      {children}
    </Profiler>
  );
}

const WATCHED_TABS = {
  '(tabs)/history': () => (
    <Watched id="History">
      <HistoryRoute />
    </Watched>
  ),
  '(tabs)/stats': () => (
    <Watched id="Stats">
      <StatsRoute />
    </Watched>
  ),
  '(tabs)/settings': () => (
    <Watched id="Settings">
      <SettingsRoute />
    </Watched>
  ),
};

function WatchedLiveParts() {
  return (
    <>
      <Watched id="header">
        <MeasureHeader />
      </Watched>
      <Watched id="count">
        <CountAndGauge />
      </Watched>
      <Watched id="message">
        <MessageSlot />
      </Watched>
      <Watched id="time">
        <TimeAndPace />
      </Watched>
    </>
  );
}

test('a chew does not render History, Stats or Settings', async () => {
  const phone = await measuringPhone();
  await openApp(phone, '/', WATCHED_TABS);
  rendered.clear();
  for (const tab of ['History', 'Stats', 'Settings']) await openTab(tab);
  expect([...rendered]).toEqual(['History', 'Stats', 'Settings']);

  rendered.clear();
  await happen(() => phone.chewEvery(1000, 12, 80));

  expect(screen.getByText(/12 chews/)).toBeVisible();
  expect([...rendered]).toEqual([]);
});

test('a tick of the clock renders the meal time, and not the parts around it', async () => {
  const phone = await measuringPhone();
  await openApp(phone, '/', { '(tabs)/index': WatchedLiveParts });

  rendered.clear();
  await happen(() => phone.clock.advance(1000));

  expect([...rendered]).toEqual(['time']);
});

test('a chew is on screen while the database is still busy', async () => {
  const phone = await measuringPhone();
  await openApp(phone);
  jest.spyOn(phone.app.db, 'run').mockReturnValue(new Promise(() => {}));

  await happen(() => phone.sensor.sendChew(40));

  expect(screen.getByLabelText('1 chew, no warnings')).toBeVisible();
});
