import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native"
import { SafeAreaView } from "react-native-safe-area-context"
import { useClientState } from "@/components/clientContext"
import { LoadingState } from "@/components/Controls/EmptyState"
import { InviteCard } from "@/components/Join/InviteCard"
import { JoinErrorMessage } from "@/components/Join/JoinErrorMessage"
import { JoinHeading } from "@/components/Join/JoinHeading"
import { SignInForm } from "@/components/Join/SignInForm"
import { useScreenLayout } from "@/components/useScreenLayout"
import { SPACE } from "@/utils/theme"

const MAX_COLUMN_WIDTH = 420

export function JoinScreen(): ReactNode {
  const { t } = useTranslation()
  const { isLandscape } = useScreenLayout()
  const activity = useClientState("join", (state) => state.activity)
  const [lastActivity, setLastActivity] = useState(activity)
  if (activity !== "idle" && activity !== lastActivity)
    setLastActivity(activity)

  const isRedeeming = activity === "redeemingInvite"
  // The form's error goes beside its button. Any other goes on top, where a small phone shows it.
  const isFormError = lastActivity === "signingIn"

  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both systems need the padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView style={styles.screen}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {isRedeeming && <LoadingState title={t("join.invite.progress")} />}
          {/* The form stays mounted, so that a failed invite loses no typed text. */}
          <View
            style={[
              styles.columns,
              isLandscape && styles.row,
              isRedeeming && styles.hidden,
            ]}
          >
            <View style={styles.column}>
              <JoinHeading />
              {!isFormError && <JoinErrorMessage />}
            </View>
            <View style={styles.column}>
              <SignInForm>{isFormError && <JoinErrorMessage />}</SignInForm>
              <InviteCard />
            </View>
          </View>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACE.xl,
  },
  columns: { width: "100%", alignItems: "center", gap: SPACE.lg },
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "center",
  },
  column: {
    width: "100%",
    maxWidth: MAX_COLUMN_WIDTH,
    flexShrink: 1,
    gap: SPACE.lg,
  },
  hidden: { display: "none" },
})
