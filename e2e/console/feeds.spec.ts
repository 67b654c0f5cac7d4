import { setInterval } from "node:timers/promises"
import {
  createAudioPages,
  createHeaderPages,
} from "@oncans/server/gallery/__tests__/oggStream"
import { expect, getButton, openProductionPage, test } from "./fixtures"

function getCommand(page) {
  return page
    .getByRole("group", { name: "Run on the computer" })
    .getByRole("code")
}

async function* generateLiveAudio(signal) {
  yield createHeaderPages()
  for await (const audioPages of setInterval(100, createAudioPages(10))) {
    if (signal.aborted) return
    yield audioPages
  }
}

/** Creates a key in the open dialog, and returns a function that sends the command's request. */
async function createFeedSender(page, server) {
  await getButton(page, "Create key").click()
  await expect(getCommand(page)).not.toContainText("API_KEY")
  const [, authorization, feedUrl] = /"Authorization: (.+)" (\S+)$/.exec(
    await getCommand(page).textContent(),
  )
  await getButton(page, "Close").click()

  return (body) =>
    fetch(server.url + new URL(feedUrl).pathname, {
      method: "PUT",
      headers: { authorization, "content-type": "audio/ogg" },
      duplex: "half",
      body,
    })
}

test.beforeEach(async ({ page, production }) => {
  await openProductionPage(page, production, "feeds")
  await getButton(page, "Get the command").click()
})

test("each operating system has its own capture command", async ({ page }) => {
  for (const [platformName, inputFormat] of [
    ["Windows", "dshow"],
    ["macOS", "avfoundation"],
    ["Linux", "alsa"],
  ]) {
    await page.getByText(platformName, { exact: true }).click()

    await expect(getCommand(page)).toContainText(`ffmpeg -f ${inputFormat} `)
  }
})

test("a line shows as live for as long as its feed runs", async ({
  page,
  server,
}) => {
  const sendFeed = await createFeedSender(page, server)
  const panel = page.getByRole("region", { name: "Programme" })
  const feedEnd = new AbortController()

  const response = sendFeed(generateLiveAudio(feedEnd.signal))
  await expect(panel).toContainText("Live")
  feedEnd.abort()
  await response

  await expect(panel).toContainText("No feed")
})

test("the page says why a feed was refused", async ({ page, server }) => {
  const sendFeed = await createFeedSender(page, server)

  await sendFeed(Buffer.alloc(100, "RIFF"))

  await expect(page.getByRole("alert")).toContainText("Ogg")
})
