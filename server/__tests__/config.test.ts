import { describe, expect, it } from "vitest"
import { loadTlsFiles, parseEnvironment } from "../config"

const DATABASE_URL = "postgres://localhost/oncans"

describe("parseEnvironment", () => {
  it("uses the defaults for unset and empty variables", () => {
    expect(
      parseEnvironment({ DATABASE_URL, PORT: "", PUBLIC_URL: " " }),
    ).toEqual({
      DATABASE_URL,
      HOST: "0.0.0.0",
      PORT: 8080,
      TRUST_PROXY: false,
      LOG_LEVEL: "info",
    })
  })

  it.each([
    ["PORT", " 9000 ", 9000],
    ["PUBLIC_URL", "HTTPS://Comms.Example.com/", "https://comms.example.com"],
    ["PUBLIC_URL", "http://10.0.0.5:8080", "http://10.0.0.5:8080"],
    ["TRUST_PROXY", "TRUE", true],
    ["TRUST_PROXY", "::1, 10.0.0.0/8", ["::1", "10.0.0.0/8"]],
    ["LOG_LEVEL", "WARN", "warn"],
  ])("reads %s=%s", (name, value, expected) => {
    expect(parseEnvironment({ DATABASE_URL, [name]: value })[name]).toEqual(
      expected,
    )
  })

  it.each([
    "postgresql:///oncans?host=/run/postgresql",
    "postgres://oncans@/oncans?host=/run/postgresql",
  ])("accepts the Unix socket address %s", (url) => {
    expect(parseEnvironment({ DATABASE_URL: url }).DATABASE_URL).toBe(url)
  })

  it.each([
    ["DATABASE_URL", undefined],
    ["DATABASE_URL", "postgres://localhost:port/oncans"],
    ["DATABASE_URL", "mysql://localhost/oncans"],
    ["PORT", "http"],
    ["PORT", "65536"],
    ["PUBLIC_URL", "comms.example.com"],
    ["PUBLIC_URL", "https://example.com/comms"],
    ["TRUST_PROXY", "haproxy"],
    ["LOG_LEVEL", "loud"],
    ["METRICS_TOKEN", "short"],
  ])("names the variable when it refuses %s=%s", (name, value) => {
    expect(() => parseEnvironment({ DATABASE_URL, [name]: value })).toThrow(
      `${name}: `,
    )
  })
})

describe("loadTlsFiles", () => {
  const readablePath = import.meta.filename

  it.each([
    ["TLS_KEY_FILE: TLS needs both", readablePath, undefined],
    ["TLS_CERT_FILE: cannot read", "missing.pem", readablePath],
    ["must be a matching PEM certificate and key", readablePath, readablePath],
  ])("reports %j", (message, TLS_CERT_FILE, TLS_KEY_FILE) => {
    expect(() => loadTlsFiles({ TLS_CERT_FILE, TLS_KEY_FILE })).toThrow(message)
  })
})
