import { Checkbox, TextInput } from "@mantine/core"
import { schemaResolver, useForm } from "@mantine/form"
import {
  type AdminUser,
  createUserRequestSchema,
  userRoutes,
} from "@oncans/protocol/admin"
import { t } from "i18next"
import type { ReactElement } from "react"
import { callRoute } from "../../services/api"
import { getChangedValues } from "../../utils/forms"
import { DialogForm } from "../DialogForm"
import { openConfirmation, openDialog } from "../dialogs"
import { NewPasswordInput } from "./NewPasswordInput"

const ERROR_FIELDS = { email_taken: "email", last_administrator: "isAdmin" }

const editedUserSchema = createUserRequestSchema.omit({ password: true })

function AccountForm({ user }: { user?: AdminUser }): ReactElement {
  const initialValues = {
    displayName: user?.displayName ?? "",
    email: user?.email ?? "",
    password: "",
    isAdmin: user?.isAdmin ?? false,
  }
  const form = useForm({
    initialValues,
    validate: schemaResolver(
      user ? editedUserSchema : createUserRequestSchema,
      { sync: true },
    ),
  })

  function saveAccount(values: typeof initialValues): Promise<AdminUser> {
    if (!user) return callRoute(userRoutes.createUser, { body: values })
    return callRoute(userRoutes.updateUser, {
      params: { userId: user.id },
      body: getChangedValues(initialValues, values),
    })
  }

  return (
    <DialogForm
      form={form}
      submitLabel={user ? t("actions.save") : t("accounts.create")}
      errorFields={ERROR_FIELDS}
      onSubmit={saveAccount}
    >
      <TextInput
        label={t("fields.name")}
        data-autofocus
        {...form.getInputProps("displayName")}
      />
      <TextInput
        label={t("fields.email")}
        inputMode="email"
        autoComplete="off"
        {...form.getInputProps("email")}
      />
      {!user && (
        <NewPasswordInput
          label={t("fields.password")}
          {...form.getInputProps("password")}
        />
      )}
      <Checkbox
        label={t("accounts.administrator")}
        description={t("accounts.administratorHint")}
        {...form.getInputProps("isAdmin", { type: "checkbox" })}
      />
    </DialogForm>
  )
}

/** Edits `user`, or creates an account if it is omitted. */
export function openAccountDialog(user?: AdminUser): void {
  openDialog(
    user ? t("accounts.edit") : t("accounts.new"),
    <AccountForm user={user} />,
  )
}

export function confirmDeleteAccount(user: AdminUser): void {
  openConfirmation({
    title: t("actions.deleteTitle", { name: user.displayName }),
    message: t("accounts.deleteMessage", { email: user.email }),
    confirmLabel: t("accounts.delete"),
    onConfirm: () =>
      callRoute(userRoutes.deleteUser, { params: { userId: user.id } }),
  })
}
