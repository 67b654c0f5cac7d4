import "@fontsource-variable/inter/index.css"
import "@mantine/core/styles.css"
import "@mantine/notifications/styles.css"
import "./app/global.css"
import "./utils/i18n"
import "./utils/zodConfig"
import { StrictMode } from "react"
import { createRoot } from "react-dom/client"
import { App } from "./app/App"

const rootElement = document.getElementById("root")
if (!rootElement) throw new Error('index.html has no element with id "root"')

createRoot(rootElement).render(
  <StrictMode>
    <App />
  </StrictMode>,
)
