import { expect, it, vi } from "vitest"
import { URL } from "whatwg-url-minimum"
import { needsPlainHttpWarning, parseServerAddress } from "../serverAddress"

// Expo installs this implementation on the phone.
vi.stubGlobal("URL", URL)

it.each([
  ["comms.example.tv", "https://comms.example.tv"],
  ["  Comms.Example.TV/ ", "https://comms.example.tv"],
  ["comms. example. tv", "https://comms.example.tv"],
  ["HTTP://comms.example.tv:8080//", "http://comms.example.tv:8080"],
  ["comms.example.tv:8080", "https://comms.example.tv:8080"],
  ["https://example.tv/Comms/", "https://example.tv/Comms"],
  [
    "https://comms.example.tv/console/productions?tab=1",
    "https://comms.example.tv",
  ],
  ["203.0.113.9", "https://203.0.113.9"],
  ["192.168.1.20:8080", "http://192.168.1.20:8080"],
  ["192.168.001.020:8080", "http://192.168.1.20:8080"],
  ["http://010.000.000.009", "http://10.0.0.9"],
  ["１９２．１６８．１．２０：８０８０", "http://192.168.1.20:8080"],
  ["\u200ecomms.example.tv\u200b", "https://comms.example.tv"],
  ["192.168.1.20:443", "https://192.168.1.20"],
  ["https://10.0.0.5", "https://10.0.0.5"],
  ["localhost:8080", "http://localhost:8080"],
  ["OB-Truck.local", "http://ob-truck.local"],
  ["[fd00::5]:8080", "http://[fd00::5]:8080"],
  ["[2001:db8::5]", "https://[2001:db8::5]"],
])("reads %j as %s", (address, expectedUrl) => {
  expect(parseServerAddress(address)).toBe(expectedUrl)
})

it.each([
  "",
  "  ",
  "https://",
  "ftp://example.tv",
  "camera2@example.tv",
  "example.tv:port",
])("refuses %j", (address) => {
  expect(parseServerAddress(address)).toBeNull()
})

it.each([
  ["http://comms.example.tv", true],
  ["http://172.32.0.1", true],
  ["http://10.0.0.5.example.tv", true],
  ["http://172.16.0.1", false],
  ["http://comms.local", false],
  ["https://comms.example.tv", false],
])("decides the plain-http warning for %s as %s", (serverUrl, isExpected) => {
  expect(needsPlainHttpWarning(serverUrl)).toBe(isExpected)
})
