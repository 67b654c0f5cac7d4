import fc from "fast-check"
import { describe, expect, it } from "vitest"
import { arrangePages } from "../gridLayout"

const PORTRAIT_PHONE = {
  width: 370,
  height: 556,
  textScale: 1,
  containsPager: true,
}
const LANDSCAPE_PHONE = {
  width: 562,
  height: 287,
  textScale: 1,
  containsPager: false,
}
const TABLET = { width: 800, height: 930, textScale: 1, containsPager: true }

const PROPERTY_OPTIONS = { seed: 1 }
const itemsArbitrary = fc.integer({ min: 0, max: 128 }).map(createItems)
const areaArbitrary = fc.record({
  width: fc.integer({ min: 300, max: 1400 }),
  height: fc.integer({ min: 200, max: 1400 }),
  textScale: fc.constantFrom(1, 1.3),
  containsPager: fc.boolean(),
})

function createItems(itemCount) {
  return Array.from({ length: itemCount }, (_, index) => index)
}

function countTilesByPage(itemCount, area) {
  return arrangePages(createItems(itemCount), area).map((page) => page.length)
}

function listTiles(items, area) {
  return arrangePages(items, area).flat()
}

describe("arrangePages", () => {
  it.each([
    ["a phone in portrait", PORTRAIT_PHONE, [6, 6, 6, 2]],
    ["a phone in landscape", LANDSCAPE_PHONE, [8, 8, 4]],
    ["a tablet", TABLET, [20]],
  ])("splits 20 lines into pages on %s", (_device, area, expectedCounts) => {
    expect(countTilesByPage(20, area)).toEqual(expectedCounts)
  })

  it("gives a single line the whole area", () => {
    expect(listTiles(["cameras"], PORTRAIT_PHONE)).toEqual([
      { item: "cameras", frame: { start: 0, top: 0, width: 370, height: 556 } },
    ])
  })

  it("drops a row when the page buttons leave no room for it", () => {
    expect(countTilesByPage(7, { ...PORTRAIT_PHONE, height: 410 })).toEqual([
      4, 3,
    ])
  })

  it("keeps every line once, in order", () => {
    fc.assert(
      fc.property(itemsArbitrary, areaArbitrary, (items, area) => {
        expect(listTiles(items, area).map((tile) => tile.item)).toEqual(items)
      }),
      PROPERTY_OPTIONS,
    )
  })

  it("makes no tile too small for its keys", () => {
    fc.assert(
      fc.property(itemsArbitrary, areaArbitrary, (items, area) => {
        const smallTiles = listTiles(items, area).filter(
          ({ frame }) => frame.width < 132 || frame.height < 128,
        )
        expect(smallTiles).toEqual([])
      }),
      PROPERTY_OPTIONS,
    )
  })
})
