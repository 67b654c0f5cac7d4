/**
 * Returns the fields that differ from `initialValues`. Sending only these keeps
 * another administrator's changes to the other fields.
 */
export function getChangedValues<Values extends object>(
  initialValues: Values,
  values: Values,
): Partial<Values> {
  const changedValues: Partial<Values> = {}
  for (const field in values) {
    if (values[field] !== initialValues[field]) {
      changedValues[field] = values[field]
    }
  }
  return changedValues
}
