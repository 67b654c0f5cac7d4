import { useNavigation } from "@react-navigation/native"
import { useEffect, useEffectEvent } from "react"

/** Calls `callback` when the screen loses focus and when the component unmounts. */
export function useBlurEffect(callback: () => void): void {
  const navigation = useNavigation()
  const handleBlur = useEffectEvent(callback)

  useEffect(() => {
    const unsubscribe = navigation.addListener("blur", () => handleBlur())
    return () => {
      unsubscribe()
      handleBlur()
    }
  }, [navigation])
}
