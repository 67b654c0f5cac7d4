import { Select, TextInput } from "@mantine/core"
import { schemaResolver, useForm } from "@mantine/form"
import { type Role, roleSchema } from "@oncans/protocol"
import {
  type AdminMember,
  createMemberRequestSchema,
  memberRoutes,
  userRoutes,
} from "@oncans/protocol/admin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { callRoute } from "../../services/api"
import { useRouteQuery } from "../../services/queries"
import type { ProductionDetails } from "../../services/useProduction"
import { getChangedValues } from "../../utils/forms"
import { ChoiceCards } from "../ChoiceCards"
import { DialogForm } from "../DialogForm"
import { MemberSelect } from "../MemberSelect"
import { showToast } from "../toasts"

const valuesSchema = createMemberRequestSchema.omit({ lines: true })

interface MemberValues {
  displayName: string
  role: Role
  userId: string | null
  /** The member whose lines a new member starts with. */
  sourceMemberId: string | null
}

interface MemberFormProps {
  production: ProductionDetails
  member?: AdminMember
}

export function MemberForm({
  production: { productionId, members },
  member,
}: MemberFormProps): ReactElement {
  const { t } = useTranslation()
  const users = useRouteQuery(userRoutes.listUsers, {}).data ?? []
  const initialValues: MemberValues = {
    displayName: member?.displayName ?? "",
    role: member?.role ?? "crew",
    userId: member?.userId ?? null,
    sourceMemberId: null,
  }
  const form = useForm({
    initialValues,
    validate: schemaResolver(valuesSchema, { sync: true }),
  })

  const assignedUserIds = new Set(members.map(({ userId }) => userId))
  const accountOptions = users
    .filter(({ id }) => id === member?.userId || !assignedUserIds.has(id))
    .map(({ id, displayName, email }) => ({
      value: id,
      label: `${displayName} (${email})`,
    }))
  if (member?.isGuest && member.userId) {
    accountOptions.unshift({ value: member.userId, label: t("members.guest") })
  }
  const isReplacingUser =
    initialValues.userId !== null && form.values.userId !== initialValues.userId

  function saveMember({
    sourceMemberId,
    ...values
  }: MemberValues): Promise<AdminMember> {
    if (member) {
      return callRoute(memberRoutes.updateMember, {
        params: { productionId, memberId: member.id },
        body: getChangedValues(initialValues, values),
      })
    }
    const lines = members.find(({ id }) => id === sourceMemberId)?.lines ?? []
    return callRoute(memberRoutes.createMember, {
      params: { productionId },
      body: { ...values, lines },
    })
  }

  return (
    <DialogForm
      form={form}
      submitLabel={member ? t("actions.save") : t("members.add")}
      onSubmit={saveMember}
      onSuccess={({ displayName }) =>
        showToast(t("states.savedName", { name: displayName }))
      }
    >
      <TextInput
        label={t("fields.name")}
        placeholder={t("members.namePlaceholder")}
        data-autofocus
        {...form.getInputProps("displayName")}
      />
      <ChoiceCards
        label={t("fields.role")}
        choices={roleSchema.options.map((value) => ({
          value,
          label: t(`roles.${value}.name`),
          description: t(`roles.${value}.description`),
        }))}
        {...form.getInputProps("role")}
      />
      {!member && members.length > 0 && (
        <MemberSelect
          clearable
          members={members}
          label={t("members.copyLines")}
          placeholder={t("members.noLines")}
          {...form.getInputProps("sourceMemberId")}
        />
      )}
      <Select
        searchable
        clearable
        label={t("fields.account")}
        placeholder={t("members.noAccount")}
        description={
          isReplacingUser ? t("members.replaceHint") : t("members.accountHint")
        }
        nothingFoundMessage={t("members.noFreeAccount")}
        data={accountOptions}
        {...form.getInputProps("userId")}
      />
    </DialogForm>
  )
}
