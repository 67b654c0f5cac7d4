import { onTestFinished } from "vitest"
import { createRemoteAdmin } from "@/dev/seed/remoteAdmin"
import { startShow } from "../../live/__tests__/support/show"

/** Starts a show with every member connected and one API key. */
export async function startGalleryShow(server) {
  const show = await startShow({
    url: server.url,
    admin: createRemoteAdmin(server.admin),
  })
  onTestFinished(() => show.close())
  const productionPath = `/productions/${show.productionId}`

  function sendAdminRequest(method, path, body) {
    return server.sendRequest(method, `/admin${productionPath}${path}`, {
      token: server.admin.token,
      body,
    })
  }
  const { body: key } = await sendAdminRequest("POST", "/api-keys", {
    name: "Gallery",
  })

  return {
    ...show,
    key,
    productionPath,
    sendAdminRequest,
    sendEvent: (body, token = key.apiKey) =>
      server.sendRequest("POST", `${productionPath}/events`, { token, body }),
    /** The tally that the member's own phone has. */
    getTally: (memberKey) =>
      show.clients[memberKey].roster.get(show.memberIds[memberKey]).tally,
  }
}
