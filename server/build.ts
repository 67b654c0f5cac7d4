import { build } from "esbuild"
import packageJson from "./package.json"

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ["main.ts", "createAdmin.ts"],
  outdir: "dist",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20",
  // Workspace packages are TypeScript source, so only they are bundled.
  external: Object.keys(packageJson.dependencies).filter(
    (name) => !name.startsWith("@oncans/"),
  ),
  logLevel: "info",
})
