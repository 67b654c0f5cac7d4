import { Checkbox, Text } from "@mantine/core"
import { schemaResolver, useForm } from "@mantine/form"
import {
  type AdminInvite,
  type AdminMember,
  createInviteRequestSchema,
  inviteRoutes,
} from "@oncans/protocol/admin"
import { t } from "i18next"
import type { ReactElement } from "react"
import { callRoute } from "../../services/api"
import type { ProductionDetails } from "../../services/useProduction"
import { DialogForm } from "../DialogForm"
import { openDialog } from "../dialogs"
import { MemberSelect } from "../MemberSelect"
import { Notice } from "../Notice"
import { SegmentedInput } from "../SegmentedInput"
import { openInviteCodeDialog } from "./inviteDialogs"

const DAY_MS = 24 * 60 * 60 * 1000
const VALIDITY_OPTIONS_DAYS = [1, 3, 7, 30]
const DEFAULT_VALIDITY_DAYS = 1

const valuesSchema = createInviteRequestSchema.pick({ memberId: true })

function getExpiryTime(validityDays: number): string {
  return new Date(Date.now() + validityDays * DAY_MS).toISOString()
}

function ValidityInput(inputProps: {
  value?: number
  onChange: (validityDays: number) => void
}): ReactElement {
  const options = VALIDITY_OPTIONS_DAYS.map((count) => ({
    value: count,
    label: t("counts.days", { count }),
  }))
  return (
    <SegmentedInput
      label={t("invites.validFor")}
      data={options}
      {...inputProps}
    />
  )
}

interface InviteFormProps {
  production: ProductionDetails
  memberId: string | null
}

function InviteForm({
  production: { productionId, members },
  memberId,
}: InviteFormProps): ReactElement {
  const form = useForm({
    initialValues: {
      memberId,
      isReusable: false,
      validityDays: DEFAULT_VALIDITY_DAYS,
    },
    validate: schemaResolver(valuesSchema, { sync: true }),
  })
  const member = members.find(({ id }) => id === form.values.memberId)
  const name = member?.displayName ?? ""
  const canBeReusable = !member || member.role === "crew"
  const isReusable = canBeReusable && form.values.isReusable

  function createInvite(values: typeof form.values): Promise<AdminInvite> {
    return callRoute(inviteRoutes.createInvite, {
      params: { productionId },
      body: {
        ...valuesSchema.parse(values),
        singleUse: !isReusable,
        expiresAt: getExpiryTime(values.validityDays),
      },
    })
  }

  return (
    <DialogForm
      form={form}
      submitLabel={t("invites.create", { count: 1 })}
      onSubmit={createInvite}
      onSuccess={(invite) => openInviteCodeDialog(invite, name)}
    >
      <MemberSelect
        members={members}
        label={t("fields.member")}
        placeholder={t("members.choose")}
        {...form.getInputProps("memberId")}
      />
      <ValidityInput {...form.getInputProps("validityDays")} />
      <Checkbox
        {...form.getInputProps("isReusable", { type: "checkbox" })}
        label={t("invites.reusable.name")}
        description={t("invites.reusable.description")}
        checked={isReusable}
        disabled={!canBeReusable}
      />
      {member?.userId && !isReusable && (
        <Notice severity="info">{t("invites.replaceWarning", { name })}</Notice>
      )}
    </DialogForm>
  )
}

interface InviteBatchFormProps {
  productionId: string
  memberIds: string[]
}

function InviteBatchForm({
  productionId,
  memberIds,
}: InviteBatchFormProps): ReactElement {
  const form = useForm({
    initialValues: { validityDays: DEFAULT_VALIDITY_DAYS },
  })
  const count = memberIds.length

  return (
    <DialogForm
      form={form}
      submitLabel={t("invites.create", { count })}
      onSubmit={({ validityDays }) =>
        callRoute(inviteRoutes.createInviteBatch, {
          params: { productionId },
          body: { memberIds, expiresAt: getExpiryTime(validityDays) },
        })
      }
    >
      <Text>{t("invites.batchMessage")}</Text>
      <ValidityInput {...form.getInputProps("validityDays")} />
    </DialogForm>
  )
}

export function openNewInviteDialog(
  production: ProductionDetails,
  memberId: string | null,
): void {
  openDialog(
    t("invites.new"),
    <InviteForm production={production} memberId={memberId} />,
  )
}

export function openInviteBatchDialog(
  productionId: string,
  members: AdminMember[],
): void {
  openDialog(
    t("invites.inviteMembers", { count: members.length }),
    <InviteBatchForm
      productionId={productionId}
      memberIds={members.map(({ id }) => id)}
    />,
  )
}
