import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useClient, useClientState } from "@/components/clientContext"
import { ConfirmationSheet } from "@/components/Controls/Confirmation"
import { Sheet } from "@/components/Controls/Sheet"
import { ProductionList } from "@/components/Join/ProductionList"
import { PermissionSheet } from "@/components/Status/PermissionSheet"

/** The questions that the client can ask on any screen, one at a time. */
export function ClientSheet(): ReactNode {
  const { t } = useTranslation()
  const { join } = useClient()
  const confirmation = useClientState("join", (state) => state.confirmation)
  const productionChoices = useClientState(
    "join",
    (state) => state.productionChoices,
  )

  if (confirmation) {
    const { type, serverUrl } = confirmation
    return (
      <ConfirmationSheet
        key={type}
        title={t(`join.confirmations.${type}.title`)}
        message={t(`join.confirmations.${type}.message`, { serverUrl })}
        confirmLabel={t(`join.confirmations.${type}.confirm`)}
        confirmVariant={type === "plainHttp" ? "danger" : "filled"}
        onConfirm={() => join.answerConfirmation(true)}
        onCancel={() => join.answerConfirmation(false)}
      />
    )
  }
  if (productionChoices) {
    return (
      <Sheet
        title={t("join.chooseProduction")}
        onDismiss={join.cancelProductionChoice}
      >
        <ProductionList
          productions={productionChoices}
          onSelect={(production) => void join.chooseProduction(production)}
        />
      </Sheet>
    )
  }
  return <PermissionSheet />
}
