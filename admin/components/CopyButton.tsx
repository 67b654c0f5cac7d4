import { Button, type ButtonProps } from "@mantine/core"
import { useTimeout } from "@mantine/hooks"
import { mdiCheck, mdiContentCopy } from "@mdi/js"
import copyToClipboard from "copy-to-clipboard"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { Icon } from "./Icon"
import { showToast } from "./toasts"

const CONFIRMATION_DURATION_MS = 2000

interface CopyButtonProps extends ButtonProps {
  label: string
  text: string
}

/** Mantine's CopyButton needs `navigator.clipboard`, which a plain-http origin lacks. */
export function CopyButton({
  label,
  text,
  ...buttonProps
}: CopyButtonProps): ReactElement {
  const { t } = useTranslation()
  const [isCopied, setIsCopied] = useState(false)
  const resetTimeout = useTimeout(
    () => setIsCopied(false),
    CONFIRMATION_DURATION_MS,
  )

  async function copyText(): Promise<void> {
    const hasSucceeded = await copyToClipboard(text)
    showToast(t(hasSucceeded ? "states.copied" : "states.copyFailed"))
    setIsCopied(hasSucceeded)
    resetTimeout.start()
  }

  return (
    <Button
      variant="default"
      leftSection={
        <Icon path={isCopied ? mdiCheck : mdiContentCopy} size={16} />
      }
      onClick={() => void copyText()}
      {...buttonProps}
    >
      {label}
    </Button>
  )
}
