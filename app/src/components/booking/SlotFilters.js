import { useState } from 'react';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { filterChoicesQuery } from '../../services/slots';
import { describeHours, describeWeekdays } from '../../utils/slotFilters';
import { Across, Chip, Loaded, Sheet, Text } from '../common';
import { HoursFilter } from './HoursFilter';
import { OptionList } from './OptionList';
import { WeekdaysFilter } from './WeekdaysFilter';

/** A chip that opens `children(apply)` in a sheet. Once it has a `value`, a tap clears it. */
function Filter({ name, value, cleared, onChange, children }) {
  const [isOpen, setIsOpen] = useState(false);

  function apply(filters) {
    setIsOpen(false);
    onChange(filters);
  }

  if (value)
    return (
      <Chip
        isOn
        label={value}
        aria-label={`${value}, clear`}
        endIcon="close"
        onPress={() => onChange(cleared)}
      />
    );
  return (
    <>
      <Chip label={name} endIcon="chevron-down" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={name} onClose={() => setIsOpen(false)}>
          {children(apply)}
        </Sheet>
      )}
    </>
  );
}

function RecordFilter({ name, field, list, search, onChange }) {
  const choices = useScreenQuery(
    filterChoicesQuery({ cityId: search.cityId, typeId: search.typeId }),
  );
  const chosen = choices.data?.[list].find(({ id }) => id === search[field]);
  const value = search[field] && (chosen?.name ?? chosen?.displayName ?? name);

  return (
    <Filter name={name} value={value} cleared={{ [field]: undefined }} onChange={onChange}>
      {(apply) => (
        <Loaded isInline query={choices}>
          {({ [list]: options }) =>
            options.length > 0 ? (
              <OptionList
                label={name}
                options={options}
                onChoose={(id) => apply({ [field]: id })}
              />
            ) : (
              <Text tone="muted">There is none to choose from in this city yet.</Text>
            )
          }
        </Loaded>
      )}
    </Filter>
  );
}

export function SlotFilters({ search, onChange }) {
  const change = (filters) => onChange({ ...search, ...filters });

  return (
    <Across wraps gap="small">
      <Filter
        name="Time"
        value={describeHours(search)}
        cleared={{ from: undefined, until: undefined }}
        onChange={change}
      >
        {(apply) => <HoursFilter onApply={apply} />}
      </Filter>
      <Filter
        name="Days"
        value={describeWeekdays(search)}
        cleared={{ weekdays: undefined }}
        onChange={change}
      >
        {(apply) => <WeekdaysFilter onApply={apply} />}
      </Filter>
      <RecordFilter
        name="Doctor"
        field="doctorId"
        list="doctors"
        search={search}
        onChange={change}
      />
      <RecordFilter
        name="Centre"
        field="facilityId"
        list="facilities"
        search={search}
        onChange={change}
      />
    </Across>
  );
}
