import { FRAME_SAMPLE_COUNT } from "@oncans/protocol"
import {
  createNodeSocketFactory,
  type NodeSocketFactory,
} from "../fakes/nodeSocket"
import { HeadlessEngine } from "./headlessEngine"
import {
  loadNativeBinding,
  type NativeCore,
  type VirtualDevice,
} from "./nativeBinding"

/** What the native module is to a phone: the audio core, its device and its socket. */
export interface HeadlessAudio {
  core: NativeCore
  device: VirtualDevice
  audioEngine: HeadlessEngine
  socketFactory: NodeSocketFactory
}

export interface RealTimeAudio extends HeadlessAudio {
  /** Ends the native threads. Idempotent. */
  close: () => void
}

export interface SimulatedAudio extends HeadlessAudio {
  /** Runs the audio callbacks that are due by `timeMs`, and sends their frames. */
  advanceClock: (timeMs: number) => void
}

/** The clock of real-time audio. All processes on a machine share it. */
export function getRealTimeMs(): number {
  return Number(process.hrtime.bigint()) / 1e6
}

/**
 * Runs the audio callbacks and the send loop on native threads, as a phone does.
 * A callback runs at each multiple of 10 ms after `startMs`.
 */
export function createRealTimeAudio(startMs = getRealTimeMs()): RealTimeAudio {
  const { NativeCore, NativeDevice, NativeSender } = loadNativeBinding()
  const core = new NativeCore({ isClockSimulated: false })
  const device = new NativeDevice(core, FRAME_SAMPLE_COUNT, startMs)
  const audioEngine = new HeadlessEngine(core, device)
  const socketFactory = createCoreSocketFactory(core)

  const sender = new NativeSender(core, (frames, flushedRevision) => {
    for (const frame of frames) socketFactory.sendFrame(frame)
    sender.setQueuedByteCount(
      socketFactory.getCurrentSocket()?.bufferedAmount ?? 0,
    )
    audioEngine.resolveTargetChanges(flushedRevision)
  })
  device.startThread()

  function close(): void {
    device.close()
    sender.close()
  }

  return { core, device, audioEngine, socketFactory, close }
}

/** The clock starts at `startMs`. */
export function createSimulatedAudio(startMs: number): SimulatedAudio {
  const { NativeCore, NativeDevice } = loadNativeBinding()
  const core = new NativeCore({ isClockSimulated: true })
  const device = new NativeDevice(core, FRAME_SAMPLE_COUNT, startMs)
  const audioEngine = new HeadlessEngine(core, device)
  const socketFactory = createCoreSocketFactory(core)

  function advanceClock(timeMs: number): void {
    device.advanceClock(timeMs)
    for (let frame = core.takeFrame(); frame; frame = core.takeFrame()) {
      socketFactory.sendFrame(frame)
    }
    audioEngine.resolveTargetChanges(core.getFlushedRevision())
  }

  advanceClock(startMs)
  return { core, device, audioEngine, socketFactory, advanceClock }
}

function createCoreSocketFactory(core: NativeCore): NodeSocketFactory {
  return createNodeSocketFactory({
    onFrame: (frame) => core.receiveFrame(frame),
    onOpen: () => core.setSocketOpen(true),
    onClose: () => core.setSocketOpen(false),
  })
}
