import { PasswordInput, type PasswordInputProps } from "@mantine/core"
import { MIN_PASSWORD_LENGTH } from "@oncans/protocol/admin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function NewPasswordInput(props: PasswordInputProps): ReactElement {
  const { t } = useTranslation()
  return (
    <PasswordInput
      autoComplete="new-password"
      description={
        !props.error && t("passwords.hint", { limit: MIN_PASSWORD_LENGTH })
      }
      {...props}
    />
  )
}
