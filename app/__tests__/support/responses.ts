import { PRODUCTION, SERVER_URL } from "@/dev/fakes/sampleProduction"

export const TWO_PRODUCTIONS_RESPONSE = {
  status: 200,
  body: [
    { ...PRODUCTION, serverUrl: SERVER_URL, role: "crew" },
    {
      id: "news",
      name: "Evening News",
      serverUrl: SERVER_URL,
      role: "director",
    },
  ],
}
