import type { Production } from "@oncans/protocol"
import { type ReactNode, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { useClient, useClientState } from "../clientContext"
import { AppButton } from "../Controls/AppButton"
import { LoadingState } from "../Controls/EmptyState"
import { ErrorMessage } from "../Controls/ErrorMessage"
import { Sheet } from "../Controls/Sheet"
import { ProductionList } from "../Join/ProductionList"

export function SwitchProductionSheet({
  onClose,
}: {
  onClose: () => void
}): ReactNode {
  const { t } = useTranslation()
  const { account } = useClient()
  const currentId = useClientState(
    "session",
    (state) => state.session?.productionId,
  )
  const [result, setResult] = useState<Production[] | "loading" | "failed">(
    "loading",
  )

  useEffect(() => {
    if (result !== "loading") return
    void account
      .fetchProductions()
      .then((productions) => setResult(productions ?? "failed"))
  }, [account, result])

  function selectProduction(production: Production): void {
    onClose()
    if (production.id !== currentId) void account.switchProduction(production)
  }

  return (
    <Sheet title={t("settings.account.switchProduction")} onDismiss={onClose}>
      {result === "loading" && (
        <LoadingState title={t("settings.account.loadingProductions")} />
      )}
      {result === "failed" && (
        <>
          <ErrorMessage message={t("join.errors.serverUnreachable.title")} />
          <AppButton
            label={t("actions.retry")}
            onPress={() => setResult("loading")}
          />
        </>
      )}
      {Array.isArray(result) && (
        <ProductionList
          productions={result}
          currentId={currentId}
          onSelect={selectProduction}
        />
      )}
    </Sheet>
  )
}
