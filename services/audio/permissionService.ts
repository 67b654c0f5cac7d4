import type { PermissionService } from "../client"
import type { ClientContext } from "../context"

export async function loadPermission({
  adapters,
  stores,
}: ClientContext): Promise<void> {
  stores.audio.setState({
    permission: await adapters.microphonePermission.getStatus(),
  })
}

export function createPermissionService(
  context: ClientContext,
): PermissionService {
  const { adapters, stores, events } = context

  function dismissSheet(): void {
    stores.audio.setState({ isPermissionSheetOpen: false })
  }

  // Neither system lets capture start once the screen is locked, so the sheet opens early.
  events.on("sessionOpened", () => {
    stores.audio.setState(({ permission }) => ({
      isPermissionSheetOpen: permission === "undetermined",
    }))
  })
  events.on("sessionClosed", dismissSheet)
  // The user may return from the system settings with a different answer.
  events.on("foregroundChanged", (isForeground) => {
    if (isForeground) void loadPermission(context)
  })

  return {
    async requestMicrophone() {
      dismissSheet()
      const permission = await adapters.microphonePermission.requestPermission()
      stores.audio.setState({ permission })
    },
    dismissSheet,
    openSystemSettings: () => adapters.links.openSystemSettings(),
  }
}
