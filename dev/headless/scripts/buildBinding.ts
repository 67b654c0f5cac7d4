import {
  BINDING_BUILD_DIRECTORY,
  BINDING_DIRECTORY,
  buildCmakeProject,
} from "./cmake"

console.error("Building the audio core's Node-API binding")
await buildCmakeProject(BINDING_DIRECTORY, BINDING_BUILD_DIRECTORY)
