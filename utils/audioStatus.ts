export type PermissionStatus = "undetermined" | "granted" | "denied"

export type AudioFailure =
  /** A phone call or another app holds the audio device. */
  | "deviceBusy"
  /** The system starts audio only while the app is in the foreground. */
  | "foregroundRequired"
  | "microphoneUnavailable"
  | "outputUnavailable"
