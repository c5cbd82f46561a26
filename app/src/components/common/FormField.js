import { useController } from 'react-hook-form';
import { Field } from './Field';

/** A `Field` whose value and error belong to a react-hook-form `control`. */
export function FormField({ control, name, rules, ...props }) {
  const {
    field: { onChange, ...field },
    fieldState,
  } = useController({ control, name, rules });
  return <Field {...props} {...field} onChangeText={onChange} error={fieldState.error?.message} />;
}
