import { describe, expect, it } from "vitest"
import { parseCrewList } from "../parseCrewList"
import { PROBLEMS } from "../problems"

const CLEAN_CSV =
  "name,role,lines\nCaméra 1,crew,Cameras|Floor\nDirector,director,Floor\n"

function parseText(text, encoding = "utf8") {
  return parseCrewList(Buffer.from(text, encoding))
}

describe("parseCrewList", () => {
  it.each([
    ["a clean file", CLEAN_CSV],
    ["semicolons", CLEAN_CSV.replaceAll(",", ";")],
    ["tabs", CLEAN_CSV.replaceAll(",", "\t")],
    ["a byte order mark", `\ufeff${CLEAN_CSV}`],
    ["mixed line endings", CLEAN_CSV.replace("\n", "\r\n")],
    [
      "capitals",
      CLEAN_CSV.replace(/name|role|crew/g, (word) => word.toUpperCase()),
    ],
    ["spaces around cells", CLEAN_CSV.replaceAll(",", " ,\u00a0 ")],
    ["a no-break space in a name", CLEAN_CSV.replace(" 1", "\u00a01")],
    ["a wrapped name", CLEAN_CSV.replace("Caméra 1", '"Caméra\n1"')],
    [
      "a full-width role with a full stop",
      CLEAN_CSV.replace("crew", "ｃｒｅｗ."),
    ],
    ["decomposed accents", CLEAN_CSV.normalize("NFD")],
    ["empty rows", `\n${CLEAN_CSV.replaceAll("\n", "\n,,\n\n")}`],
    ["a title above the header", `Crew list; Friday, 8 May\n\n${CLEAN_CSV}`],
    [
      "a repeated header",
      CLEAN_CSV.replace("Director", "Name,Role,Lines\nDirector"),
    ],
    ["quoted cells", CLEAN_CSV.replace(/[^,\n]+/g, ' "$&" ')],
    ["an empty first column", CLEAN_CSV.replace(/^|,/gm, "\t")],
    [
      "pasted rows without a header",
      "Caméra 1\tcrew\tCameras|Floor\nDirector\tdirector\tFloor",
    ],
    [
      "reordered and extra columns",
      "Channels,Phone,Position,Role\nCameras|Floor,1,Caméra 1,crew\nFloor,2,Director,director",
    ],
  ])("reads %s", (_variant, text) => {
    expect(parseText(text)).toMatchObject({
      rows: [
        { displayName: "Caméra 1", role: "crew", linesCell: "Cameras|Floor" },
        { displayName: "Director", role: "director", linesCell: "Floor" },
      ],
      problems: [],
    })
  })

  it("reads rows without a header whose first role is empty", () => {
    const { rows } = parseText("Runner\t\tFloor\nJib\tcrew\tCameras")

    expect(rows).toMatchObject([
      { displayName: "Runner" },
      { displayName: "Jib" },
    ])
  })

  it("lists the headings of the columns that it does not read", () => {
    const { ignoredHeadings } = parseText(
      "Name,Talkback,,Phone\nJib,Cameras,,1",
    )

    expect(ignoredHeadings).toEqual(["Talkback", "Phone"])
  })

  it.each(["007", "=1+1", "<b>Jib</b>", 'Jib 12"', "null", "Member"])(
    "keeps the name %s as text",
    (displayName) => {
      const { rows } = parseText(`name,role\n${displayName},crew`)

      expect(rows).toMatchObject([{ displayName }])
    },
  )

  it.each([
    ["an empty file", "", 1, PROBLEMS.noHeader],
    ["columns in an unclear order", "Jib,Cameras", 1, PROBLEMS.noHeader],
    ["a header alone", "Crew\nname,role", 2, PROBLEMS.noRows],
    [
      "two name columns",
      "name,position\nA,B",
      1,
      PROBLEMS.duplicateColumn("name", "name", "position"),
    ],
    [
      "an unclosed quote",
      'name,role\nJib,crew\n"Sound,crew\nVT,crew',
      3,
      PROBLEMS.quote,
    ],
    ["a missing name", "name,role\n\n,crew", 3, PROBLEMS.noName],
    ["an unknown role", "name,role\nJib,boss", 2, PROBLEMS.unknownRole("boss")],
    [
      "a footer",
      "name,role\nJib,crew\nTotal: 1",
      3,
      PROBLEMS.nameOnly("Total: 1"),
    ],
    [
      "a cell with no heading",
      "name,lines\nJib,Cameras,Floor",
      2,
      PROBLEMS.strayCell("Floor"),
    ],
    [
      "a long name",
      `name\n${"x".repeat(65)}`,
      2,
      PROBLEMS.invalidName("x".repeat(65)),
    ],
    [
      "too many rows",
      `name${"\n".repeat(20_000)}Jib`,
      10_001,
      PROBLEMS.rowCount,
    ],
  ])(
    "names the row and the cause for %s",
    (_fault, text, rowNumber, message) => {
      expect(parseText(text).problems).toEqual([{ rowNumber, message }])
    },
  )

  it.each([
    ["latin1", 2],
    ["utf16le", 1],
  ])("refuses %s text at row %i", (encoding, rowNumber) => {
    expect(parseText(CLEAN_CSV, encoding)).toEqual({
      rows: [],
      ignoredHeadings: [],
      problems: [{ rowNumber, message: PROBLEMS.notUtf8 }],
    })
  })
})
