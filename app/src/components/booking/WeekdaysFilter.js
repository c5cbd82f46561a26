import { useState } from 'react';
import { WEEKDAYS } from '../../constants/wording';
import { Across, Button, Chip } from '../common';

export function WeekdaysFilter({ onApply }) {
  const [weekdays, setWeekdays] = useState([]);
  const toggle = (day) =>
    setWeekdays(
      weekdays.includes(day)
        ? weekdays.filter((other) => other !== day)
        : [...weekdays, day].sort(),
    );

  return (
    <>
      <Across wraps gap="small">
        {WEEKDAYS.map((name, index) => {
          const isOn = weekdays.includes(index + 1);
          return (
            <Chip
              key={name}
              role="checkbox"
              aria-checked={isOn}
              label={name}
              isOn={isOn}
              onPress={() => toggle(index + 1)}
            />
          );
        })}
      </Across>
      <Button
        label="Apply"
        disabled={weekdays.length === 0}
        onPress={() => onApply({ weekdays })}
      />
    </>
  );
}
