import { NumberInput, TextInput } from "@mantine/core"
import { schemaResolver, useForm } from "@mantine/form"
import {
  type AdminTallySource,
  type CreateTallySourceRequest,
  createTallySourceRequestSchema,
  DEFAULT_VMIX_PORT,
  tallyProtocolSchema,
  tallySourceRoutes,
} from "@oncans/protocol/admin"
import { t } from "i18next"
import type { ReactElement } from "react"
import { callRoute } from "../../services/api"
import { DialogForm } from "../DialogForm"
import { openConfirmation, openDialog } from "../dialogs"
import { SegmentedInput } from "../SegmentedInput"

type SourceValues = Omit<AdminTallySource, "id" | "inputMappings">

const DEFAULT_VALUES: SourceValues = {
  protocol: "tsl50",
  mixerHost: "",
  // A lost link is detected at once on TCP, and only after minutes on UDP.
  transport: "tcp",
  listenPort: 8900,
  programTallyNumber: 2,
  mixerPort: DEFAULT_VMIX_PORT,
}

const TRANSPORT_OPTIONS = ["tcp", "udp"].map((value) => ({
  value,
  label: value.toUpperCase(),
}))

const validateRequest = schemaResolver(createTallySourceRequestSchema, {
  sync: true,
})

/** Omits the fields that the form hides for the chosen protocol. */
function createRequest({
  protocol,
  mixerHost,
  mixerPort,
  transport,
  listenPort,
  programTallyNumber,
}: SourceValues): CreateTallySourceRequest {
  return protocol === "vmix"
    ? { protocol, mixerHost, mixerPort }
    : { protocol, mixerHost, transport, listenPort, programTallyNumber }
}

interface SourceFormProps {
  productionId: string
  source?: AdminTallySource
}

function SourceForm({ productionId, source }: SourceFormProps): ReactElement {
  const form = useForm<SourceValues>({
    initialValues: source ?? DEFAULT_VALUES,
    validate: (values) => validateRequest(createRequest(values)),
  })
  const { protocol, transport } = form.values
  const isVmix = protocol === "vmix"

  function saveSource(values: SourceValues): Promise<AdminTallySource> {
    const body = createRequest(values)
    return source
      ? callRoute(tallySourceRoutes.updateTallySource, {
          params: { productionId, tallySourceId: source.id },
          body,
        })
      : callRoute(tallySourceRoutes.createTallySource, {
          params: { productionId },
          body,
        })
  }

  return (
    <DialogForm
      form={form}
      submitLabel={source ? t("actions.save") : t("tallySources.add")}
      errorFields={{ port_unavailable: "listenPort" }}
      onSubmit={saveSource}
    >
      <SegmentedInput
        label={t("tallySources.protocol")}
        data={tallyProtocolSchema.options.map((value) => ({
          value,
          label: t(`tallySources.protocols.${value}`),
        }))}
        {...form.getInputProps("protocol")}
      />
      <TextInput
        label={t("tallySources.mixerHost")}
        placeholder={t("tallySources.mixerHostPlaceholder")}
        description={
          isVmix
            ? t("tallySources.vmixHostHint")
            : t("tallySources.tslHostHint")
        }
        spellCheck={false}
        data-autofocus
        {...form.getInputProps("mixerHost")}
      />
      {isVmix ? (
        <NumberInput
          label={t("tallySources.mixerPort")}
          {...form.getInputProps("mixerPort")}
        />
      ) : (
        <>
          <SegmentedInput
            label={t("tallySources.transport")}
            description={t(`tallySources.transportHints.${transport}`)}
            data={TRANSPORT_OPTIONS}
            {...form.getInputProps("transport")}
          />
          <NumberInput
            label={t("tallySources.listenPort")}
            description={t("tallySources.listenPortHint")}
            {...form.getInputProps("listenPort")}
          />
        </>
      )}
      {protocol === "tsl31" && (
        <SegmentedInput
          label={t("tallySources.programTally")}
          description={t("tallySources.programTallyHint")}
          data={[1, 2].map((value) => ({
            value,
            label: t("tallySources.tallyNumber", { value }),
          }))}
          {...form.getInputProps("programTallyNumber")}
        />
      )}
    </DialogForm>
  )
}

/** Edits `source`, or adds a source if it is omitted. */
export function openSourceDialog(
  productionId: string,
  source?: AdminTallySource,
): void {
  openDialog(
    source ? t("tallySources.edit") : t("tallySources.add"),
    <SourceForm productionId={productionId} source={source} />,
  )
}

export function confirmDeleteSource(
  productionId: string,
  tallySourceId: string,
  name: string,
): void {
  openConfirmation({
    title: t("actions.deleteTitle", { name }),
    message: t("tallySources.deleteMessage"),
    confirmLabel: t("tallySources.delete"),
    onConfirm: () =>
      callRoute(tallySourceRoutes.deleteTallySource, {
        params: { productionId, tallySourceId },
      }),
  })
}
