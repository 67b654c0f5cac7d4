import { BINDING_BUILD_DIRECTORY, BINDING_DIRECTORY } from "../directories"
import { buildCmakeProject, requireTools } from "./tools"

requireTools(["cmake", "make", "c++"])
// Standard output stays free for the benchmarks' JSON.
console.error("Building the audio core's Node-API binding")
await buildCmakeProject(BINDING_DIRECTORY, BINDING_BUILD_DIRECTORY)
