import { TrueSheet } from "@lodev09/react-native-true-sheet"
import { type ReactNode, useLayoutEffect, useRef } from "react"
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { CORNER, MAX_CONTENT_WIDTH, SPACE, useAppTheme } from "@/utils/theme"
import { useScreenLayout } from "../useScreenLayout"
import { AppText } from "./AppText"

/** Light enough that the tally stays readable behind the sheet. */
const DIM_OPACITY = 0.35

interface SheetProps {
  title: string
  /** Called after the user has dismissed the sheet. The parent must then unmount it. */
  onDismiss: () => void
  children: ReactNode
}

/** Returns the height at which a sheet leaves the tally lamp and the count-in uncovered. */
function useMaxSheetHeight(): number {
  const { height } = useWindowDimensions()
  const { top, bottom } = useSafeAreaInsets()
  const { topBarHeight } = useScreenLayout()
  return height - top - bottom - topBarHeight
}

/**
 * A native bottom sheet that is presented for as long as it is mounted. A flow with
 * several steps changes the content of one sheet, since iOS presents one at a time.
 */
export function Sheet({ title, onDismiss, children }: SheetProps): ReactNode {
  const { colors } = useAppTheme()
  const maxHeight = useMaxSheetHeight()
  const sheetRef = useRef<TrueSheet>(null)
  const scrollViewRef = useRef<ScrollView>(null)
  const isDismissedRef = useRef(false)

  // iOS leaves an unmounted sheet on screen unless it is dismissed first.
  useLayoutEffect(() => {
    const sheet = sheetRef.current
    return () => {
      // dismiss() rejects if the native view is already gone, which is the intended result.
      if (!isDismissedRef.current) sheet?.dismiss().catch(() => undefined)
    }
  }, [])

  function handleDidDismiss(): void {
    isDismissedRef.current = true
    onDismiss()
  }

  return (
    <TrueSheet
      ref={sheetRef}
      scrollableRef={scrollViewRef}
      detents={["auto"]}
      initialDetentIndex={0}
      dimOpacity={DIM_OPACITY}
      cornerRadius={CORNER.xl}
      maxContentWidth={MAX_CONTENT_WIDTH}
      maxContentHeight={maxHeight}
      backgroundColor={colors.surfaceContainer}
      accessibilityOptions={{ paneTitle: title }}
      onDidDismiss={handleDidDismiss}
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <AppText variant="headline" role="heading">
          {title}
        </AppText>
        {children}
      </ScrollView>
    </TrueSheet>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg, padding: SPACE.xl, paddingTop: SPACE.xxl },
})
