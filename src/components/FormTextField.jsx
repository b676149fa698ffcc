import {useController} from 'react-hook-form';
import TextField from './TextField';

/** A TextField bound to `name` in a react-hook-form `control`. `formatCounter(value)` adds a counter. */
const FormTextField = ({
  control,
  name,
  rules,
  formatCounter,
  ...fieldProps
}) => {
  const {field, fieldState} = useController({control, name, rules});
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      counter={formatCounter?.(field.value)}
      {...fieldProps}
    />
  );
};

export default FormTextField;
