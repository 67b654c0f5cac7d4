import { type ReactNode, type Ref, useState } from "react"
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native"
import { CORNER, SPACE, TYPE_SCALE, useAppTheme } from "@/utils/theme"
import { AppText } from "./AppText"
import { ErrorMessage } from "./ErrorMessage"

export interface TextFieldProps extends Omit<
  TextInputProps,
  "onFocus" | "onBlur"
> {
  ref?: Ref<TextInput>
  label: string
  errorMessage?: string
  /** A control inside the field, after the text. */
  accessory?: ReactNode
}

export function TextField({
  label,
  errorMessage,
  accessory,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, isDark } = useAppTheme()
  const [isFocused, setIsFocused] = useState(false)
  const outlineColor = isFocused ? colors.primary : colors.outline
  return (
    <View style={styles.field}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.surfaceBright,
            borderColor: errorMessage ? colors.error : outlineColor,
          },
        ]}
      >
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardAppearance={isDark ? "dark" : "light"}
          placeholderTextColor={colors.outline}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors.onSurface }]}
          {...inputProps}
        />
        {accessory}
      </View>
      {errorMessage !== undefined && <ErrorMessage message={errorMessage} />}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  box: { flexDirection: "row", borderWidth: 1, borderRadius: CORNER.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.md,
    fontFamily: TYPE_SCALE.body.fontFamily,
    fontSize: TYPE_SCALE.body.fontSize,
  },
})
