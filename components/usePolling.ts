import { useIsFocused } from "@react-navigation/native"
import { useEffect, useEffectEvent } from "react"
import { useIsForeground } from "./clientContext"
import { useIsTouchLocked } from "./selectors"

/** Calls `callback` every `intervalMs`, but only while the user can see the screen. */
export function usePolling(callback: () => void, intervalMs: number): void {
  const isFocused = useIsFocused()
  const isForeground = useIsForeground()
  const isTouchLocked = useIsTouchLocked()
  const isVisible = isFocused && isForeground && !isTouchLocked
  const handleInterval = useEffectEvent(callback)

  useEffect(() => {
    if (!isVisible) return
    const interval = setInterval(() => handleInterval(), intervalMs)
    return () => clearInterval(interval)
  }, [isVisible, intervalMs])
}
