import { BackHandler } from "react-native"
import type { AndroidModule } from "@/modules/intercom-audio"

/**
 * Android's default for Back can destroy the activity, which unmounts the app and ends comms.
 * Call it before any screen mounts: the listener that is added first runs last.
 */
export function replaceDefaultBackAction(androidModule: AndroidModule): void {
  BackHandler.addEventListener("hardwareBackPress", () => {
    androidModule.moveTaskToBack()
    return true
  })
}
