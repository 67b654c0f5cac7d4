#pragma once

#include <napi.h>

#include <memory>

#include "ClockedCore.h"

// `NativeCore` in nativeBinding.ts: the functions of intercom_core.h that JavaScript calls.
class CoreBinding : public Napi::ObjectWrap<CoreBinding> {
 public:
  static Napi::Function defineClass(Napi::Env env);
  static std::shared_ptr<ClockedCore> unwrapCore(Napi::Value value);

  explicit CoreBinding(const Napi::CallbackInfo& info);

 private:
  Napi::Value takeFrame(const Napi::CallbackInfo& info);
  Napi::Value getFlushedRevision(const Napi::CallbackInfo& info);
  void setSocketOpen(const Napi::CallbackInfo& info);
  void receiveFrame(const Napi::CallbackInfo& info);
  Napi::Value setTalkTargets(const Napi::CallbackInfo& info);
  void clearTalkTargets(const Napi::CallbackInfo& info);
  void setCaptureSettings(const Napi::CallbackInfo& info);
  void setPlaybackMix(const Napi::CallbackInfo& info);
  void playTones(const Napi::CallbackInfo& info);
  Napi::Value getMicrophoneLevelDb(const Napi::CallbackInfo& info);
  Napi::Value getLineLevelDb(const Napi::CallbackInfo& info);
  Napi::Value getStatistics(const Napi::CallbackInfo& info);

  std::shared_ptr<ClockedCore> core_;
};
