import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useRef } from "react"

/**
 * Wraps `callback` so that it does nothing once the screen has lost focus or the component
 * has unmounted. A queued touch-down can arrive that late, and no release follows it.
 */
export function useFocusGuard<Arguments extends unknown[]>(
  callback: (...args: Arguments) => void,
): (...args: Arguments) => void {
  const isFocusedRef = useRef(false)

  useFocusEffect(
    useCallback(() => {
      isFocusedRef.current = true
      return () => {
        isFocusedRef.current = false
      }
    }, []),
  )

  return (...args) => {
    if (isFocusedRef.current) callback(...args)
  }
}
