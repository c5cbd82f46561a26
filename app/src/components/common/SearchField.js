import { Field } from './Field';
import { IconButton } from './IconButton';

export function SearchField({ value, onChangeText, ...props }) {
  const clear = (
    <IconButton
      label="Clear the search"
      icon="close"
      tone="muted"
      onPress={() => onChangeText('')}
    />
  );
  return (
    <Field
      hidesLabel
      icon="search-outline"
      placeholder="Search"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      accessory={value ? clear : null}
      {...props}
    />
  );
}
