import type { Tally } from "@oncans/protocol"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import classes from "./TallyBadge.module.css"

export function TallyBadge({ tally }: { tally: Tally }): ReactElement {
  const { t } = useTranslation()
  return (
    <span className={classes.badge} data-tally={tally}>
      {t(`tally.${tally}`)}
    </span>
  )
}
