import { buildConsole, exportPreview } from "@/dev/bundlers"

export default async function buildWebApps() {
  await Promise.all([exportPreview(), buildConsole()])
}
