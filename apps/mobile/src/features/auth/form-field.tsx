import { type Control, Controller, type FieldPath, type FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "@/ui/text-field";

interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormFieldProps<Values>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          autoCapitalize="none"
          submitBehavior="submit"
          {...props}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}

export function EmailField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values>, "label">,
) {
  return (
    <FormField
      label="Email"
      inputMode="email"
      autoComplete="username"
      enterKeyHint="next"
      {...props}
    />
  );
}
