import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { describeHours } from '../../utils/slotFilters';
import { Across, Button, Chip, Select } from '../common';

const PRESETS = [{ until: '12:00' }, { from: '12:00', until: '17:00' }, { from: '17:00' }];

const HALF_HOURS = Array.from({ length: 33 }, (_, step) => {
  const hour = String(6 + Math.floor(step / 2)).padStart(2, '0');
  return `${hour}:${step % 2 ? '30' : '00'}`;
});

export function HoursFilter({ onApply }) {
  const [{ from, until }, setHours] = useState({});
  const setFrom = (time) => setHours({ from: time, until: until <= time ? undefined : until });

  return (
    <>
      <Across wraps gap="small">
        {PRESETS.map((hours) => (
          <Chip
            key={describeHours(hours)}
            label={describeHours(hours)}
            onPress={() => onApply(hours)}
          />
        ))}
      </Across>
      <Across>
        <Select
          label="From"
          placeholder="Any"
          options={HALF_HOURS}
          value={from}
          onChange={setFrom}
          style={styles.half}
        />
        <Select
          label="Until"
          placeholder="Any"
          options={HALF_HOURS.filter((time) => !from || time > from)}
          value={until}
          onChange={(time) => setHours({ from, until: time })}
          style={styles.half}
        />
      </Across>
      <Button label="Apply" disabled={!from && !until} onPress={() => onApply({ from, until })} />
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
