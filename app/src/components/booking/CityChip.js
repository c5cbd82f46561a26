import { useState } from 'react';
import { useCities } from '../../hooks/useSlots';
import { Chip, Loaded, Sheet } from '../common';
import { OptionList } from './OptionList';

export function CityChip({ cityId, onChange }) {
  const cities = useCities();
  const [isOpen, setIsOpen] = useState(false);
  const name = cities.data?.find(({ id }) => id === cityId)?.name ?? 'City';

  function choose(id) {
    setIsOpen(false);
    onChange(id);
  }

  return (
    <>
      <Chip
        icon="location"
        label={name}
        aria-label={`${name}, change city`}
        endIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Choose a city" onClose={() => setIsOpen(false)}>
          <Loaded isInline query={cities}>
            {(options) => (
              <OptionList label="City" options={options} chosenId={cityId} onChoose={choose} />
            )}
          </Loaded>
        </Sheet>
      )}
    </>
  );
}
