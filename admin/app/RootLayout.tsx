import { ModalsProvider } from "@mantine/modals"
import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { Outlet, ScrollRestoration } from "react-router"
import { OutageBanner } from "../components/Shell/OutageBanner"
import { queryClient } from "../services/queries"
import { useServerRevision } from "../services/useServerRevision"
import { useIsSignedIn } from "../stores/session"
import { SignInPage } from "./SignInPage"

function SignedInLayout(): ReactElement {
  const { t } = useTranslation()
  const pollError = useServerRevision()

  return (
    <ModalsProvider
      modalProps={{
        // A stray click must not discard a half-filled form.
        closeOnClickOutside: false,
        closeButtonProps: { "aria-label": t("actions.close") },
      }}
    >
      <Outlet />
      <ScrollRestoration />
      {pollError && <OutageBanner error={pollError} />}
    </ModalsProvider>
  )
}

/** Shows the sign-in form at any URL, so that signing in opens the requested page. */
export function RootLayout(): ReactElement {
  const isSignedIn = useIsSignedIn()

  useEffect(() => {
    if (!isSignedIn) queryClient.clear()
  }, [isSignedIn])

  return isSignedIn ? <SignedInLayout /> : <SignInPage />
}
