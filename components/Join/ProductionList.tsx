import type { Production } from "@oncans/protocol"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Icon } from "../Controls/Icon"
import { ButtonRow } from "../Controls/ListRow"

interface ProductionListProps {
  productions: readonly Production[]
  currentId?: string
  onSelect: (production: Production) => void
}

export function ProductionList({
  productions,
  currentId,
  onSelect,
}: ProductionListProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View>
      {productions.map((production) => {
        const isCurrent = production.id === currentId
        const role = t(`roles.${production.role}`)
        return (
          <ButtonRow
            key={production.id}
            title={production.name}
            description={
              isCurrent
                ? t("settings.account.currentProduction", { role })
                : role
            }
            onPress={() => onSelect(production)}
          >
            <Icon
              name={isCurrent ? "check" : "chevron-right"}
              color="onSurfaceVariant"
            />
          </ButtonRow>
        )
      })}
    </View>
  )
}
