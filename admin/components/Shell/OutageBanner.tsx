import { Affix } from "@mantine/core"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { getErrorResponse } from "../../services/errors"
import { Notice } from "../Notice"

/** Floats, so that no matrix key moves under the pointer when it appears. */
export function OutageBanner({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation()
  const isDatabaseDown =
    getErrorResponse(error)?.code === "database_unavailable"
  const cause = isDatabaseDown ? "database" : "server"

  return (
    <Affix position={{ bottom: 16, left: 16, right: 16 }} maw={520} mx="auto">
      <Notice severity="error" title={t(`outage.${cause}.title`)}>
        {t(`outage.${cause}.message`)}
      </Notice>
    </Affix>
  )
}
