import { FRAME_SAMPLE_COUNT } from "@oncans/protocol"

export type CloseMicrophone = () => void

export async function openMicrophone(
  audioContext: AudioContext,
  onBlock: (samples: Float32Array<ArrayBuffer>) => void,
): Promise<CloseMicrophone> {
  await audioContext.audioWorklet.addModule("/captureProcessor.js")
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { autoGainControl: false, noiseSuppression: false },
  })
  const captureNode = new AudioWorkletNode(audioContext, "capture", {
    numberOfOutputs: 0,
    processorOptions: { frameSampleCount: FRAME_SAMPLE_COUNT },
  })
  captureNode.port.onmessage = ({
    data,
  }: MessageEvent<Float32Array<ArrayBuffer>>) => onBlock(data)
  const sourceNode = audioContext.createMediaStreamSource(stream)
  sourceNode.connect(captureNode)

  return () => {
    sourceNode.disconnect()
    captureNode.port.close()
    for (const track of stream.getTracks()) track.stop()
  }
}
