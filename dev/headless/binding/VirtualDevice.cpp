#include "VirtualDevice.h"

#include <algorithm>
#include <utility>

VirtualDevice::VirtualDevice(IntercomCore* core, SampleTime callbackDuration, SampleTime startTime)
    : core_(core),
      callbackDuration_(callbackDuration),
      callbackTime_(startTime + callbackDuration),
      buffer_(static_cast<size_t>(callbackDuration.count())) {}

SampleTime VirtualDevice::getNextCallbackTime() {
  const std::lock_guard lock(mutex_);
  return callbackTime_;
}

void VirtualDevice::runCallback() {
  const std::lock_guard lock(mutex_);
  mixInputs();
  if (isCaptureEnabled_) intercom_capture(core_, buffer_.data(), buffer_.size());

  std::ranges::fill(buffer_, 0.0F);
  if (isRenderEnabled_) intercom_render(core_, buffer_.data(), buffer_.size());
  if (recordedBlocks_) recordedBlocks_->push_back(buffer_);
  callbackTime_ += callbackDuration_;
}

void VirtualDevice::mixInputs() {
  std::ranges::fill(buffer_, 0.0F);
  for (const Signal& input : inputs_) {
    int64_t inputIndex = (callbackTime_ - callbackDuration_ - input.startTime).count();
    for (float& sample : buffer_) {
      if (inputIndex >= 0 && inputIndex < std::ssize(input.samples))
        sample += input.samples[inputIndex];
      inputIndex++;
    }
  }
  std::erase_if(inputs_, [&](const Signal& input) {
    return input.startTime + SampleTime(input.samples.size()) <= callbackTime_;
  });
}

void VirtualDevice::setStreamsEnabled(bool isCaptureEnabled, bool isRenderEnabled) {
  const std::lock_guard lock(mutex_);
  isCaptureEnabled_ = isCaptureEnabled;
  isRenderEnabled_ = isRenderEnabled;
}

void VirtualDevice::scheduleInput(Signal input) {
  const std::lock_guard lock(mutex_);
  inputs_.push_back(std::move(input));
}

void VirtualDevice::startRecording() {
  const std::lock_guard lock(mutex_);
  recordedBlocks_.emplace();
}

std::optional<Signal> VirtualDevice::stopRecording() {
  std::unique_lock lock(mutex_);
  const auto blocks = std::exchange(recordedBlocks_, std::nullopt);
  const SampleTime endTime = callbackTime_;
  lock.unlock();
  if (!blocks) return std::nullopt;

  Signal recording;
  for (const std::vector<float>& block : *blocks) {
    recording.samples.insert(recording.samples.end(), block.begin(), block.end());
  }
  recording.startTime = endTime - SampleTime(recording.samples.size());
  return recording;
}
