import { findLine, findMember, getButton } from "./fixtures"

export function getTalkKey(page, memberName, lineName) {
  return getButton(page, `${memberName} talks on ${lineName}`)
}

export function getListenKey(page, memberName, lineName) {
  return getButton(page, `${memberName} listens to ${lineName}`)
}

export function getCell(page, memberName, lineName) {
  return page
    .getByRole("gridcell")
    .filter({ has: getListenKey(page, memberName, lineName) })
}

export function getMemberHeader(page, name) {
  return page.getByRole("rowheader").getByTitle(name, { exact: true })
}

export function getLineHeader(page, name) {
  return page.getByRole("columnheader").getByTitle(name, { exact: true })
}

export async function fetchStoredRights(production, memberName, lineName) {
  const member = await findMember(production, memberName)
  const line = await findLine(production, lineName)
  const assignment = member.lines.find(({ lineId }) => lineId === line.id)
  return [
    assignment?.canTalk && "talk",
    assignment?.canListen && "listen",
  ].filter(Boolean)
}
