import { type ReactNode, useEffect, useMemo } from "react"
import { I18nextProvider } from "react-i18next"
import {
  useClient,
  useClientState,
  useSystemInfo,
} from "@/components/clientContext"
import { formatNotification } from "@/components/Status/formatNotification"
import { createI18n } from "@/utils/i18n"

export function LanguageProvider({
  children,
}: {
  children: ReactNode
}): ReactNode {
  const { notification } = useClient()
  const systemInfo = useSystemInfo()
  const language = useClientState("preferences", (state) => state.language)
  const i18n = useMemo(
    () =>
      createI18n(
        language === "system" ? systemInfo.getLanguageTags() : [language],
      ),
    [language, systemInfo],
  )

  useEffect(() => {
    notification.setFormatter((state) => formatNotification(state, i18n.t))
  }, [notification, i18n])

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
}
