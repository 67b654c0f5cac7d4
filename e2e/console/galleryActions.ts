import { once } from "node:events"
import { createServer } from "node:net"
import { getButton, submitDialog } from "./fixtures"

export async function listenOnFreePort() {
  const listener = createServer().listen(0, "127.0.0.1")
  await once(listener, "listening")
  return listener
}

export async function fillTslMixerForm(page, mixerHost, listenPort) {
  await getButton(page, "Add mixer").click()
  await page.getByLabel("Mixer's address").fill(mixerHost)
  await page.getByLabel("Port on this server").fill(String(listenPort))
}

/** Adds a TSL 5.0 mixer on TCP, and returns the server's port for it. */
export async function addTslMixer(page, mixerHost = "127.0.0.1") {
  const listener = await listenOnFreePort()
  const { port } = listener.address()
  await fillTslMixerForm(page, mixerHost, port)
  await once(listener.close(), "close")
  await submitDialog(page, "Add mixer")
  return port
}

/** Creates a key named "Stream Deck", and returns it. */
export async function createApiKey(page) {
  await getButton(page, "New API key").click()
  await page.getByLabel("Name").fill("Stream Deck")
  await submitDialog(page, "Create key")
  const apiKey = await page.getByRole("dialog").getByRole("code").textContent()
  await submitDialog(page, "Done")
  return apiKey
}
