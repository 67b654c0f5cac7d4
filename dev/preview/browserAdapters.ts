import packageJson from "@/package.json"
import type {
  DeviceAdapters,
  PermissionStatus,
} from "@/services/device/deviceAdapters"
import type { Unsubscribe } from "@/utils/subscription"
import { BrowserAudioEngine } from "./audio/browserAudioEngine"
import { BrowserSocketFactory } from "./browserSocket"

const TOKEN_KEY = "token"

const PERMISSION_STATUSES: Record<PermissionState, PermissionStatus> = {
  prompt: "undetermined",
  granted: "granted",
  denied: "denied",
}

function addWindowListener(
  eventTypes: string[],
  listener: () => void,
): Unsubscribe {
  const abortController = new AbortController()
  for (const eventType of eventTypes) {
    window.addEventListener(eventType, listener, {
      signal: abortController.signal,
    })
  }
  return () => abortController.abort()
}

/** The fragment carries a deep link: `/#intercom://join?…`. A reload does not repeat it. */
function takeDeepLink(): string | null {
  const deepLink = location.hash.slice(1)
  history.replaceState(null, "", location.pathname)
  return deepLink || null
}

async function getMicrophoneStatus(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: "microphone" })
  return PERMISSION_STATUSES[state]
}

async function requestMicrophone(): Promise<PermissionStatus> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true })
    for (const track of stream.getTracks()) track.stop()
    return "granted"
  } catch {
    return "denied"
  }
}

/** Storage is `sessionStorage`, so that each tab acts as a separate phone. */
export function createBrowserAdapters(): DeviceAdapters {
  const audioEngine = new BrowserAudioEngine((bytes) => {
    socketFactory.sendFrame(bytes)
  })
  const socketFactory = new BrowserSocketFactory(audioEngine)

  return {
    audioEngine,
    httpAdapter: "xhr",
    socketFactory,
    timers: {
      startTimer: (callback, delayMs) => {
        const timerId = window.setTimeout(callback, delayMs)
        return () => window.clearTimeout(timerId)
      },
      getMonotonicMs: () => performance.now(),
      getEpochMs: () => Date.now(),
    },
    tokenStorage: {
      readValue: () => Promise.resolve(sessionStorage.getItem(TOKEN_KEY)),
      writeValue: (value) => {
        sessionStorage.setItem(TOKEN_KEY, value)
        return Promise.resolve()
      },
      deleteValue: () => {
        sessionStorage.removeItem(TOKEN_KEY)
        return Promise.resolve()
      },
    },
    settingsStorage: {
      getItem: (key) => sessionStorage.getItem(key),
      setItem: (key, value) => sessionStorage.setItem(key, value),
      removeItem: (key) => sessionStorage.removeItem(key),
      getAllKeys: () =>
        Object.keys(sessionStorage).filter((key) => key !== TOKEN_KEY),
    },
    networkMonitor: {
      addListener: (listener) =>
        addWindowListener(["online", "offline"], () =>
          listener({ isConnected: navigator.onLine }),
        ),
      setWifiPreferred: () => Promise.resolve(),
    },
    foregroundMonitor: {
      isForeground: () => !document.hidden,
      addListener: (listener) =>
        addWindowListener(["visibilitychange"], () =>
          listener(!document.hidden),
        ),
    },
    keepAwake: { setEnabled: () => {} },
    microphonePermission: {
      getStatus: getMicrophoneStatus,
      requestPermission: requestMicrophone,
    },
    links: {
      getInitialUrl: () => Promise.resolve(takeDeepLink()),
      addListener: (listener) =>
        addWindowListener(["hashchange"], () => {
          const deepLink = takeDeepLink()
          if (deepLink) listener(deepLink)
        }),
      openSystemSettings: () => {
        window.alert("Allow the microphone in this site's browser settings.")
        return Promise.resolve()
      },
    },
    vibration: {
      playPattern: (patternMs) =>
        console.info("Vibration pattern (ms):", patternMs),
    },
    systemInfo: {
      appVersion: packageJson.version,
      getLanguageTags: () => [...navigator.languages],
    },
    createUuid: () => crypto.randomUUID(),
  }
}
