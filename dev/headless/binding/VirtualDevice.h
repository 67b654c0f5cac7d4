#pragma once

#include <chrono>
#include <cstdint>
#include <mutex>
#include <optional>
#include <vector>

#include "intercom_core.h"

// A time on the core's clock, in samples.
using SampleTime = std::chrono::duration<int64_t, std::ratio<1, 48'000>>;

struct Signal {
  SampleTime startTime{};
  std::vector<float> samples;
};

// An audio device with no latency. The callback at time T captures the samples before T and renders
// the samples from T on. Thread-safe.
class VirtualDevice {
 public:
  VirtualDevice(IntercomCore* core, SampleTime callbackDuration, SampleTime startTime);

  SampleTime getNextCallbackTime();
  void runCallback();

  void setStreamsEnabled(bool isCaptureEnabled, bool isRenderEnabled);
  void scheduleInput(Signal input);
  void startRecording();
  // Returns nullopt if no recording is in progress.
  std::optional<Signal> stopRecording();

 private:
  void mixInputs();

  IntercomCore* core_;
  SampleTime callbackDuration_;

  std::mutex mutex_;  // Guards the members below.
  SampleTime callbackTime_;
  std::vector<float> buffer_;
  std::vector<Signal> inputs_;
  // One block per callback, so that a long recording is never copied during a callback.
  std::optional<std::vector<std::vector<float>>> recordedBlocks_;
  bool isCaptureEnabled_ = false;
  bool isRenderEnabled_ = false;
};
