import { Choice, Down } from '../common';

/** Cities, doctors or facilities, of which one is chosen. */
export function OptionList({ label, options, chosenId, onChoose }) {
  return (
    <Down gap="small" role="radiogroup" aria-label={label}>
      {options.map(({ id, name, displayName, address }) => (
        <Choice
          key={id}
          title={name ?? displayName}
          detail={address}
          isChosen={id === chosenId}
          onPress={() => onChoose(id)}
        />
      ))}
    </Down>
  );
}
