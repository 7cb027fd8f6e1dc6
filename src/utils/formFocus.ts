import type { FieldPath, FieldValues, UseFormSetFocus } from "react-hook-form"
import type { TextInputProps } from "react-native"

/** Returns the props that make a field's return key focus the field `name`. */
export function getNextFieldProps<Values extends FieldValues>(
  form: { setFocus: UseFormSetFocus<Values> },
  name: FieldPath<Values>
): Pick<
  TextInputProps,
  "returnKeyType" | "submitBehavior" | "onSubmitEditing"
> {
  return {
    returnKeyType: "next",
    // The default would hide the keyboard between the two fields.
    submitBehavior: "submit",
    onSubmitEditing: () => form.setFocus(name),
  }
}
