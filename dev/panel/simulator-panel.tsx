import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { layout } from '@/components/layout';
import { Words } from '@/components/words';
import { parseWholeNumber } from '@/lib/typed-input';
import type { RadioState } from '@/services/sensor-link';
import type { LaunchStore } from '@/store/launch-store';
import { usePalette } from '@/theme/paper-theme';
import { SPACE } from '@/theme/space';
import { loadSampleHousehold } from '../samples/sample-history';
import type { Simulator } from '../simulator/simulator';
import { Chip, Controls, NumberBox } from './controls';

export interface PanelProps {
  simulator: Simulator;
  launch: LaunchStore;
}

function upTo(most: number, text: string) {
  const value = parseWholeNumber(text);
  return value !== null && value <= most ? value : null;
}

function ChewControls({ simulator }: Pick<PanelProps, 'simulator'>) {
  const { chewsByItself } = useStore(simulator);
  const [typedCount, setTypedCount] = useState('1');
  const [typedStrength, setTypedStrength] = useState('75');
  const count = upTo(20_000, typedCount);
  const strength = upTo(100, typedStrength);
  return (
    <Controls label="Chews, during a meal or a check">
      <NumberBox label="Count" value={typedCount} onChange={setTypedCount} />
      <NumberBox
        label="At strength"
        value={typedStrength}
        onChange={setTypedStrength}
      />
      <Chip
        label="Send"
        disabled={count === null || strength === null}
        onPress={() => simulator.sendChews(count ?? 0, strength ?? 0)}
      />
      <Chip
        label="Automatic chewing"
        on={chewsByItself}
        onPress={() => simulator.setState({ chewsByItself: !chewsByItself })}
      />
      <Chip label="Repeat last packet" onPress={simulator.repeatLastChew} />
    </Controls>
  );
}

function SensorControls({ simulator }: Pick<PanelProps, 'simulator'>) {
  const { inRange, refusesWrites, radio, batteryPct } = useStore(simulator);
  const [typedBattery, setTypedBattery] = useState(String(batteryPct));
  const battery = upTo(100, typedBattery);
  const set = simulator.setState;
  const toggleRadio = (state: RadioState) =>
    set({ radio: radio === state ? 'ready' : state });
  return (
    <>
      <Controls label="Sensor">
        <NumberBox
          label="Battery %"
          value={typedBattery}
          onChange={setTypedBattery}
        />
        <Chip
          label="Set battery"
          disabled={battery === null}
          onPress={() => set({ batteryPct: battery ?? batteryPct })}
        />
        <Chip
          label={inRange ? 'Drop' : 'Bring back'}
          onPress={() => set({ inRange: !inRange })}
        />
        <Chip label="Restart" onPress={simulator.restart} />
        <Chip
          label="Refuse writes"
          on={refusesWrites}
          onPress={() => set({ refusesWrites: !refusesWrites })}
        />
        <Chip
          label="Nothing nearby"
          on={!inRange}
          onPress={() => set({ inRange: !inRange })}
        />
      </Controls>
      <Controls label="Phone">
        <Chip
          label="Bluetooth off"
          on={radio === 'off'}
          onPress={() => toggleRadio('off')}
        />
        <Chip
          label="Permission denied"
          on={radio === 'denied'}
          onPress={() => toggleRadio('denied')}
        />
      </Controls>
    </>
  );
}

const LOADING = 'Loading…';

function SampleControls({ launch }: Pick<PanelProps, 'launch'>) {
  const [status, setStatus] = useState('');

  async function load() {
    const { db, stores } = launch.getState();
    if (!db || !stores) return 'The database is not open';
    if (stores.live.getState().meal) return 'End the meal first';
    setStatus(LOADING);
    await loadSampleHousehold(launch.services, db, stores);
    return 'Samples loaded';
  }

  return (
    <Controls label="Data">
      <Chip
        label="Load sample meals"
        disabled={status === LOADING}
        onPress={() => void load().catch(String).then(setStatus)}
      />
      <Words variant="detail" style={styles.status}>
        {status}
      </Words>
    </Controls>
  );
}

export function SimulatorPanel({ simulator, launch }: PanelProps) {
  const { quiet, rule } = usePalette();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[styles.panel, { backgroundColor: quiet.tint, borderColor: rule }]}
      contentContainerStyle={[layout.column, layout.stack, styles.content]}
    >
      <ChewControls simulator={simulator} />
      <SensorControls simulator={simulator} />
      <SampleControls launch={launch} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    maxHeight: '80%',
    borderBottomWidth: 1,
  },
  content: { paddingVertical: SPACE.gap },
  status: { alignSelf: 'center' },
});
