import type { LineKind, Role } from "@oncans/protocol"
import type { TemplateId } from "@oncans/protocol/admin"
import type { ProductionLayout } from "./productions"

interface Position<LineName> {
  names: string[]
  role: Role
  /** Lines with both rights. */
  talk: LineName[]
  listen: LineName[]
}

function defineTemplate<LineName extends string>(
  lineKinds: Record<LineName, LineKind>,
  positions: Position<NoInfer<LineName>>[],
): ProductionLayout {
  const lines = Object.entries<LineKind>(lineKinds).map(([name, kind]) => ({
    id: name,
    name,
    kind,
  }))
  const members = positions.flatMap(({ names, role, talk, listen }) =>
    names.map((displayName) => ({
      displayName,
      role,
      lines: [...talk, ...listen].map((lineId) => ({
        lineId,
        canTalk: talk.includes(lineId),
        canListen: true,
      })),
    })),
  )
  return { lines, members }
}

function createNumberedNames(name: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => `${name} ${index + 1}`)
}

// One position per line reads as the matrix that it creates.
// prettier-ignore
export const TEMPLATES: Record<TemplateId, ProductionLayout> = {
  studioShow: defineTemplate(
    { Production: "party", Cameras: "party", Floor: "party", Technical: "party", "Presenter IFB": "ifb", Programme: "programme" },
    [
      { names: ["Director"], role: "director", talk: ["Production", "Cameras", "Floor", "Technical", "Presenter IFB"], listen: ["Programme"] },
      { names: ["Producer"], role: "director", talk: ["Production", "Floor", "Presenter IFB"], listen: ["Programme"] },
      { names: ["Comms"], role: "operator", talk: ["Production", "Cameras", "Floor", "Technical"], listen: ["Presenter IFB", "Programme"] },
      { names: ["Vision mixer"], role: "crew", talk: ["Production", "Cameras"], listen: ["Programme"] },
      { names: ["Floor manager"], role: "crew", talk: ["Production", "Floor"], listen: ["Programme"] },
      { names: createNumberedNames("Camera", 4), role: "crew", talk: ["Cameras"], listen: ["Production", "Programme"] },
      { names: ["Sound", "Lighting"], role: "crew", talk: ["Production", "Technical"], listen: [] },
      { names: ["Presenter"], role: "crew", talk: [], listen: ["Presenter IFB", "Programme"] },
    ],
  ),
  outsideBroadcast: defineTemplate(
    { Production: "party", Cameras: "party", Replay: "party", Engineering: "party", "Commentary IFB": "ifb", "Reporter IFB": "ifb", Programme: "programme" },
    [
      { names: ["Director"], role: "director", talk: ["Production", "Cameras", "Replay", "Commentary IFB", "Reporter IFB"], listen: ["Programme"] },
      { names: ["Producer"], role: "director", talk: ["Production", "Replay", "Commentary IFB", "Reporter IFB"], listen: ["Programme"] },
      { names: ["Comms"], role: "operator", talk: ["Production", "Cameras", "Replay", "Engineering"], listen: ["Programme"] },
      { names: ["Vision mixer", "Replay", "Graphics"], role: "crew", talk: ["Production", "Replay"], listen: ["Programme"] },
      { names: ["Floor manager"], role: "crew", talk: ["Production"], listen: ["Programme"] },
      { names: createNumberedNames("Camera", 6), role: "crew", talk: ["Cameras", "Engineering"], listen: ["Production", "Programme"] },
      { names: ["Vision engineer", "Sound"], role: "crew", talk: ["Production", "Engineering"], listen: [] },
      { names: createNumberedNames("Commentator", 2), role: "crew", talk: [], listen: ["Commentary IFB", "Programme"] },
      { names: ["Reporter"], role: "crew", talk: [], listen: ["Reporter IFB", "Programme"] },
    ],
  ),
  worshipStream: defineTemplate(
    { Production: "party", Cameras: "party", Stage: "party", "Host IFB": "ifb", Programme: "programme" },
    [
      { names: ["Director"], role: "director", talk: ["Production", "Cameras", "Stage", "Host IFB"], listen: ["Programme"] },
      { names: ["Tech lead"], role: "operator", talk: ["Production", "Cameras", "Stage"], listen: ["Host IFB", "Programme"] },
      { names: createNumberedNames("Camera", 3), role: "crew", talk: ["Cameras"], listen: ["Production", "Programme"] },
      { names: ["Slides", "Lighting"], role: "crew", talk: ["Production"], listen: ["Programme"] },
      { names: ["Sound", "Stage manager"], role: "crew", talk: ["Production", "Stage"], listen: [] },
      { names: ["Online host"], role: "crew", talk: [], listen: ["Host IFB", "Programme"] },
    ],
  ),
}
