import react from "@vitejs/plugin-react"
import { defineConfig } from "vite"

const API_SERVER_URL = "http://localhost:8080"

export default defineConfig({
  base: "/console/",
  plugins: [react()],
  build: {
    // The server's content security policy allows no data: fonts.
    assetsInlineLimit: 0,
    // One chunk, so that every page opens while the server is unreachable.
    chunkSizeWarningLimit: 1500,
  },
  server: { proxy: { "/admin": API_SERVER_URL, "/auth": API_SERVER_URL } },
})
