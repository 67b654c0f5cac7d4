import { registerRootComponent } from "expo"
import { createElement } from "react"
import { App } from "@/app/App"
import { createBrowserAdapters } from "./browserAdapters"

const adapters = createBrowserAdapters()

registerRootComponent(() => createElement(App, { adapters }))
