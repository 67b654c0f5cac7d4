#include "DeviceBinding.h"

#include <algorithm>

#include "CoreBinding.h"

namespace {

using Milliseconds = std::chrono::duration<double, std::milli>;

SampleTime readTimeMs(Napi::Value value) {
  return std::chrono::round<SampleTime>(Milliseconds(value.As<Napi::Number>().DoubleValue()));
}

std::chrono::nanoseconds toNanoseconds(SampleTime time) {
  return std::chrono::round<std::chrono::nanoseconds>(time);
}

}  // namespace

Napi::Function DeviceBinding::defineClass(Napi::Env env) {
  return DefineClass(env, "NativeDevice",
                     {
                         InstanceMethod("advanceClock", &DeviceBinding::advanceClock),
                         InstanceMethod("startThread", &DeviceBinding::startThread),
                         InstanceMethod("close", &DeviceBinding::close),
                         InstanceMethod("setStreamsEnabled", &DeviceBinding::setStreamsEnabled),
                         InstanceMethod("scheduleInput", &DeviceBinding::scheduleInput),
                         InstanceMethod("startRecording", &DeviceBinding::startRecording),
                         InstanceMethod("stopRecording", &DeviceBinding::stopRecording),
                     });
}

DeviceBinding::DeviceBinding(const Napi::CallbackInfo& info)
    : ObjectWrap(info),
      core_(CoreBinding::unwrapCore(info[0])),
      device_(core_->getHandle(), SampleTime(info[1].As<Napi::Number>().Uint32Value()),
              readTimeMs(info[2])) {}

void DeviceBinding::advanceClock(const Napi::CallbackInfo& info) {
  const SampleTime endTime = readTimeMs(info[0]);
  while (device_.getNextCallbackTime() <= endTime) {
    core_->setSimulatedTime(toNanoseconds(device_.getNextCallbackTime()));
    device_.runCallback();
  }
  core_->setSimulatedTime(toNanoseconds(endTime));
}

void DeviceBinding::startThread(const Napi::CallbackInfo& /*info*/) {
  thread_ = std::thread([this] {
    while (!isStopped_) {
      std::this_thread::sleep_until(
          std::chrono::steady_clock::time_point(toNanoseconds(device_.getNextCallbackTime())));
      device_.runCallback();
    }
  });
}

void DeviceBinding::close(const Napi::CallbackInfo& /*info*/) {
  stopThread();
}

void DeviceBinding::stopThread() {
  isStopped_ = true;
  if (thread_.joinable()) thread_.join();
}

void DeviceBinding::setStreamsEnabled(const Napi::CallbackInfo& info) {
  const auto streams = info[0].As<Napi::Object>();
  device_.setStreamsEnabled(streams.Get("capture").As<Napi::Boolean>(),
                            streams.Get("render").As<Napi::Boolean>());
}

void DeviceBinding::scheduleInput(const Napi::CallbackInfo& info) {
  const auto samples = info[0].As<Napi::Float32Array>();
  device_.scheduleInput(
      {readTimeMs(info[1]), {samples.Data(), samples.Data() + samples.ElementLength()}});
}

void DeviceBinding::startRecording(const Napi::CallbackInfo& /*info*/) {
  device_.startRecording();
}

Napi::Value DeviceBinding::stopRecording(const Napi::CallbackInfo& info) {
  const std::optional<Signal> recording = device_.stopRecording();
  if (!recording)
    throw Napi::Error::New(info.Env(), "stopRecording requires a prior startRecording");

  auto samples = Napi::Float32Array::New(info.Env(), recording->samples.size());
  std::ranges::copy(recording->samples, samples.Data());
  const auto result = Napi::Object::New(info.Env());
  result.Set("startMs", Milliseconds(recording->startTime).count());
  result.Set("samples", samples);
  return result;
}
