import {
  connectMember,
  expect,
  findLine,
  findMember,
  openProductionPage,
  test,
} from "./fixtures"

const LIVE_URL = "**/admin/productions/*/live"

function getCard(page, name) {
  return page.getByRole("listitem", { name, exact: true })
}

async function putCameraOnAir(page, production, director) {
  const { id: targetId } = await findMember(production, "Camera 1")
  director.sendMessage({
    type: "event",
    event: { type: "tally", targetId, value: "program" },
  })
  await expect(getCard(page, "Camera 1")).toContainText("On air")
}

test.beforeEach(async ({ page, production }) => {
  await openProductionPage(page, production, "live")
})

test("a connected member shows as on comms, with a round-trip time", async ({
  page,
  production,
}) => {
  await expect(getCard(page, "Camera 1")).toContainText("Offline")

  await connectMember(production, "Camera 1")

  await expect(getCard(page, "Camera 1")).toContainText(/On comms\d+ ms/)
})

test("a talker's card names the line", async ({ page, production }) => {
  const camera = await connectMember(production, "Camera 1")
  const { id: lineId } = await findLine(production, "Cameras")

  camera.sendMessage({ type: "talk", lineId, mode: "holding" })

  await expect(getCard(page, "Camera 1")).toContainText("Talking on Cameras")
})

test("a private call is not shown", async ({ page, production }) => {
  const director = await connectMember(production, "Director")
  const camera = await connectMember(production, "Camera 1")

  director.sendMessage({ type: "private", targetId: camera.config.memberId })
  // The tally is sent later on the same socket, so it marks a view that includes the call.
  await putCameraOnAir(page, production, director)

  await expect(getCard(page, "Director")).toContainText("Director · On comms")
})

for (const [fault, handleRequest] of [
  ["fail", (route) => route.abort()],
  ["get no response", () => undefined],
]) {
  test(`tally shows as unknown while requests ${fault}`, async ({
    page,
    production,
  }) => {
    await putCameraOnAir(
      page,
      production,
      await connectMember(production, "Director"),
    )

    await page.route(LIVE_URL, handleRequest)

    await expect(getCard(page, "Camera 1")).toContainText("Tally unknown")
    await expect(page.getByText("On air")).toBeHidden()
  })
}

test("the live view recovers when the server answers again", async ({
  page,
  production,
}) => {
  await putCameraOnAir(
    page,
    production,
    await connectMember(production, "Director"),
  )
  await page.route(LIVE_URL, (route) => route.abort())
  await expect(page.getByText("No live data")).toBeVisible()

  await page.unroute(LIVE_URL)

  await expect(getCard(page, "Camera 1")).toContainText("On air")
})
