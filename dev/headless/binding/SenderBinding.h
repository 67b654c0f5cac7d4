#pragma once

#include <napi.h>

#include <atomic>
#include <memory>
#include <thread>

#include "ClockedCore.h"

// `NativeSender` in nativeBinding.ts: the send loop on its own thread, as on a phone.
class SenderBinding : public Napi::ObjectWrap<SenderBinding> {
 public:
  static Napi::Function defineClass(Napi::Env env);

  explicit SenderBinding(const Napi::CallbackInfo& info);
  ~SenderBinding() override { stopThread(); }

 private:
  void setQueuedByteCount(const Napi::CallbackInfo& info);
  void close(const Napi::CallbackInfo& info);

  void runSendLoop();
  void stopThread();

  std::shared_ptr<ClockedCore> core_;
  Napi::ThreadSafeFunction onOutput_;
  std::atomic<size_t> queuedByteCount_ = 0;
  std::thread thread_;
};
