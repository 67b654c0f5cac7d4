import { selectIsMicrophoneOpen } from "@/stores/talk"
import type {
  ConnectionService,
  NotificationFormatter,
  NotificationService,
  NotificationState,
} from "../client"
import type { ClientContext } from "../context"
import type { TalkController } from "../talk/talkController"
import { canTransmit } from "../talk/talkRights"
import { watchStores } from "../watchStores"

/** Keeps the notification current without a React render, and handles its actions. */
export function createNotificationService(
  { adapters, stores, events }: ClientContext,
  talkController: TalkController,
  connection: ConnectionService,
): NotificationService {
  let formatNotification: NotificationFormatter | null = null

  function getNotificationState(): NotificationState {
    const { name, lines } = stores.production.getState()
    const talk = stores.talk.getState()
    const talkLine = lines.find((line) => line.id === talk.hardwareLineId)
    return {
      productionName: name,
      connectionStatus: stores.connection.getState().status,
      audioStatus: stores.audio.getState().status,
      isMicrophoneOpen: selectIsMicrophoneOpen(talk),
      talkLineName: talkLine && canTransmit(stores) ? talkLine.name : null,
    }
  }

  function updateNotification(): void {
    if (!formatNotification) return
    adapters.audioEngine.setNotification(
      formatNotification(getNotificationState()),
    )
  }

  function toggleTalk(): void {
    const talk = stores.talk.getState()
    if (selectIsMicrophoneOpen(talk)) talkController.endAllTalk()
    else if (talk.hardwareLineId)
      talkController.toggleLatch(talk.hardwareLineId)
  }

  watchStores(
    [stores.production, stores.connection, stores.audio, stores.talk],
    getNotificationState,
    updateNotification,
  )
  events.on("audioEngineEvent", (event) => {
    if (event.type !== "notificationAction") return
    if (event.action === "talk") toggleTalk()
    else connection.leaveComms()
  })

  return {
    setFormatter(formatter) {
      formatNotification = formatter
      updateNotification()
    },
  }
}
