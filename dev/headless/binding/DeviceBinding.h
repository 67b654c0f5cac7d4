#pragma once

#include <napi.h>

#include <atomic>
#include <memory>
#include <thread>

#include "ClockedCore.h"
#include "VirtualDevice.h"

// `NativeDevice` in nativeBinding.ts: runs a VirtualDevice on a simulated clock or in real time.
class DeviceBinding : public Napi::ObjectWrap<DeviceBinding> {
 public:
  static Napi::Function defineClass(Napi::Env env);

  explicit DeviceBinding(const Napi::CallbackInfo& info);
  ~DeviceBinding() override { stopThread(); }

 private:
  void advanceClock(const Napi::CallbackInfo& info);
  void startThread(const Napi::CallbackInfo& info);
  void close(const Napi::CallbackInfo& info);
  void setStreamsEnabled(const Napi::CallbackInfo& info);
  void scheduleInput(const Napi::CallbackInfo& info);
  void startRecording(const Napi::CallbackInfo& info);
  Napi::Value stopRecording(const Napi::CallbackInfo& info);

  void stopThread();

  std::shared_ptr<ClockedCore> core_;
  VirtualDevice device_;
  std::atomic<bool> isStopped_ = false;
  std::thread thread_;
};
