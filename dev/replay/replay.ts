import { settle } from '../virtual/virtual-clock';
import { createVirtualPhone, setUpWearer } from '../virtual/virtual-phone';
import type { Action, RecordedEvent } from './recording';

/** Time passes in steps, so that a far-off row costs nothing once the meal is over. */
const STEP_MS = 60_000;

/** Plays a recording as one meal, and reads that meal back from the database. */
export async function replay(recording: RecordedEvent[]) {
  const phone = await createVirtualPhone();
  const { clock, sensor } = phone;
  let app = await phone.launch();
  const profile = await setUpWearer(app);
  const isRunning = () => app.live.getState().meal !== null;

  const actions: Record<Action, () => unknown> = {
    pause: () => app.live.pause(),
    resume: () => app.live.resume(),
    end: () => app.live.end(),
    drop: () => sensor.setState({ inRange: false }),
    back: () => sensor.setState({ inRange: true }),
    kill: async () => {
      await phone.kill();
      app = await phone.launch();
    },
  };

  await app.live.start(profile);
  await settle();
  for (const { t, event } of recording) {
    while (isRunning() && clock.now() < t) {
      await clock.advance(Math.min(t - clock.now(), STEP_MS));
    }
    if (!isRunning()) break;
    if (typeof event === 'string') await actions[event]();
    else sensor.sendBytes(event);
    await settle();
  }
  app.live.end();
  await settle();

  const meal = await app.log.readLast(profile.id);
  phone.disk.free();
  if (!meal) throw new Error('no meal was stored');
  const {
    status,
    activeSeconds,
    totalChews,
    avgStrength,
    peakStrength,
    warningCount,
  } = meal;
  return {
    status,
    activeSeconds,
    totalChews,
    avgStrength,
    peakStrength,
    warningCount,
  };
}
