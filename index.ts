import { registerRootComponent } from "expo"
import { createElement, type ReactElement } from "react"
import { createNativeAdapters } from "@/adapters/nativeAdapters"
import { App } from "@/app/App"

const adapters = createNativeAdapters()

function Root(): ReactElement {
  return createElement(App, { adapters })
}

registerRootComponent(Root)
