import { Mutex } from 'async-mutex';
import type { Command } from '@/lib/packets';
import type { SensorLink } from '@/services/sensor-link';

/**
 * Sends commands in order, each with one retry, and remembers whether the
 * sensor should be sending chews. Each resolves to whether it was accepted.
 */
export function createSensorCommands(
  link: SensorLink,
  onAnswer: (refused: Command | null) => void,
) {
  // Without turns, the retry of a stop could land after the next meal's start.
  const turns = new Mutex();
  let owedOnConnect: 'start' | 'stop' | null = null;

  async function send(command: Command) {
    try {
      await link.write(command).catch(() => link.write(command));
    } catch {
      onAnswer(command);
      return false;
    }
    onAnswer(null);
    return true;
  }

  async function start() {
    const accepted = await send('start');
    if (accepted) owedOnConnect = 'start';
    return accepted;
  }

  async function stop() {
    const accepted = await send('stop');
    owedOnConnect = accepted ? null : 'stop';
    return accepted;
  }

  /** Only a refused start makes a new connection useless. */
  async function catchUp() {
    if (owedOnConnect === 'start') return start();
    if (owedOnConnect === 'stop') await stop();
    return true;
  }

  return {
    start: () => turns.runExclusive(start),
    stop: () => turns.runExclusive(stop),
    catchUp: () => turns.runExclusive(catchUp),
    askBattery: () => turns.runExclusive(() => send('battery')),
  };
}
