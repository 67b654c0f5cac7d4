import { PasswordInput, Text } from "@mantine/core"
import { schemaResolver, useForm } from "@mantine/form"
import {
  type AdminUser,
  changePasswordRequestSchema,
  updateUserRequestSchema,
  userRoutes,
} from "@oncans/protocol/admin"
import { t } from "i18next"
import type { ReactElement } from "react"
import { callRoute } from "../../services/api"
import { DialogForm } from "../DialogForm"
import { openDialog } from "../dialogs"
import { showToast } from "../toasts"
import { NewPasswordInput } from "./NewPasswordInput"

const CHANGE_ERROR_FIELDS = { wrong_password: "currentPassword" }

function ChangePasswordForm(): ReactElement {
  const form = useForm({
    initialValues: { currentPassword: "", newPassword: "" },
    validate: schemaResolver(changePasswordRequestSchema, { sync: true }),
  })

  return (
    <DialogForm
      form={form}
      submitLabel={t("passwords.change")}
      errorFields={CHANGE_ERROR_FIELDS}
      onSubmit={(body) => callRoute(userRoutes.changePassword, { body })}
      onSuccess={() => showToast(t("passwords.changed"))}
    >
      <Text>{t("passwords.changeMessage")}</Text>
      <PasswordInput
        label={t("passwords.current")}
        autoComplete="current-password"
        data-autofocus
        {...form.getInputProps("currentPassword")}
      />
      <NewPasswordInput
        label={t("passwords.new")}
        {...form.getInputProps("newPassword")}
      />
    </DialogForm>
  )
}

function ResetPasswordForm({ user }: { user: AdminUser }): ReactElement {
  const form = useForm({
    initialValues: { password: "" },
    validate: schemaResolver(updateUserRequestSchema, { sync: true }),
  })

  return (
    <DialogForm
      form={form}
      isDestructive
      submitLabel={t("passwords.reset")}
      onSubmit={(body) =>
        callRoute(userRoutes.updateUser, { params: { userId: user.id }, body })
      }
      onSuccess={() => showToast(t("passwords.changed"))}
    >
      <Text>{t("passwords.resetMessage", { name: user.displayName })}</Text>
      <NewPasswordInput
        label={t("passwords.new")}
        data-autofocus
        {...form.getInputProps("password")}
      />
    </DialogForm>
  )
}

export function openChangePasswordDialog(): void {
  openDialog(t("passwords.change"), <ChangePasswordForm />)
}

export function openResetPasswordDialog(user: AdminUser): void {
  openDialog(t("passwords.reset"), <ResetPasswordForm user={user} />)
}
