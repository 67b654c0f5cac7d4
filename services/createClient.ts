import mitt from "mitt"
import { createStores } from "@/stores/createStores"
import { createAudioService } from "./audio/audioService"
import { followEngineSettings } from "./audio/engineSettings"
import { createNotificationService } from "./audio/notificationService"
import { createPermissionService } from "./audio/permissionService"
import { followRoutes } from "./audio/routes"
import { trackCallSignals } from "./calls/callSignals"
import { trackCountIn } from "./calls/countIn"
import { trackIncomingCalls } from "./calls/incomingCalls"
import { announceStatusChanges } from "./calls/statusAlerts"
import type { Client } from "./client"
import { createCommandService } from "./connection/commandService"
import { createConnection } from "./connection/connection"
import { publishListenStates } from "./connection/listenStates"
import type { ClientContext } from "./context"
import type { DeviceAdapters } from "./device/deviceAdapters"
import { createLifecycle } from "./lifecycle"
import { trackProductionState } from "./production/productionState"
import { createSettingsService } from "./production/settingsService"
import { createAccountService } from "./session/accountService"
import { createApi } from "./session/api"
import { createJoinService } from "./session/joinService"
import { createSessionManager } from "./session/sessionManager"
import { createControlsService } from "./talk/controlsService"
import { followHardwareKeys } from "./talk/hardwareKeys"
import { createTalkController } from "./talk/talkController"
import { createTouchKeys } from "./talk/touchKeys"

/** Reads the stored preferences. Nothing else happens until `start`. */
export function createClient(adapters: DeviceAdapters): Client {
  const context: ClientContext = {
    adapters,
    stores: createStores(),
    events: mitt(),
  }
  const api = createApi(adapters)
  const sessionManager = createSessionManager(context, api)

  // These come first, so that a session's settings and lines load before it connects.
  const settings = createSettingsService(context)
  trackProductionState(context)

  const { sendMessage, ...connection } = createConnection(
    context,
    sessionManager,
  )
  // This is the first store subscriber, so talk ends before anything else reacts to a fault.
  const talkController = createTalkController(context, sendMessage)
  followHardwareKeys(context, talkController)
  publishListenStates(context, sendMessage)
  followEngineSettings(context)
  followRoutes(context)
  trackIncomingCalls(context)
  trackCountIn(context)
  trackCallSignals(context)
  announceStatusChanges(context)

  const join = createJoinService(context, {
    api,
    sessionManager,
    connection,
    settings,
  })
  return {
    stores: context.stores,
    join,
    account: createAccountService(context, api, sessionManager),
    connection,
    talk: createTouchKeys(context, talkController),
    commands: createCommandService(sendMessage),
    settings,
    notification: createNotificationService(
      context,
      talkController,
      connection,
    ),
    audio: createAudioService(context),
    permission: createPermissionService(context),
    controls: createControlsService(context, talkController),
    ...createLifecycle(context, sessionManager, join),
  }
}
