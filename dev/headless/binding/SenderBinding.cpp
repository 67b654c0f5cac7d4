#include "SenderBinding.h"

#include <array>
#include <vector>

#include "CoreBinding.h"

Napi::Function SenderBinding::defineClass(Napi::Env env) {
  return DefineClass(env, "NativeSender",
                     {
                         InstanceMethod("setQueuedByteCount", &SenderBinding::setQueuedByteCount),
                         InstanceMethod("close", &SenderBinding::close),
                     });
}

SenderBinding::SenderBinding(const Napi::CallbackInfo& info)
    : ObjectWrap(info),
      core_(CoreBinding::unwrapCore(info[0])),
      onOutput_(Napi::ThreadSafeFunction::New(info.Env(), info[1].As<Napi::Function>(),
                                              "NativeSender",
                                              /*maxQueueSize=*/0, /*initialThreadCount=*/1)),
      thread_(&SenderBinding::runSendLoop, this) {}

void SenderBinding::setQueuedByteCount(const Napi::CallbackInfo& info) {
  queuedByteCount_ = info[0].As<Napi::Number>().Uint32Value();
}

void SenderBinding::close(const Napi::CallbackInfo& /*info*/) {
  if (!thread_.joinable()) return;
  stopThread();
  onOutput_.Abort();
}

void SenderBinding::runSendLoop() {
  IntercomCore* const core = core_->getHandle();
  std::array<uint8_t, INTERCOM_MAX_FRAME_BYTES> buffer{};
  while (intercom_wait_for_sender_work(core)) {
    std::vector<std::vector<uint8_t>> frames;
    while (const size_t byteCount = intercom_take_frame(core, queuedByteCount_, buffer.data())) {
      frames.emplace_back(buffer.data(), buffer.data() + byteCount);
    }
    const uint32_t revision = intercom_get_flushed_revision(core);

    onOutput_.NonBlockingCall([frames, revision](Napi::Env env, Napi::Function callback) {
      const auto array = Napi::Array::New(env);
      for (const auto& frame : frames) {
        array.Set(array.Length(), Napi::Buffer<uint8_t>::Copy(env, frame.data(), frame.size()));
      }
      callback.Call({array, Napi::Number::New(env, revision)});
    });
  }
}

void SenderBinding::stopThread() {
  intercom_stop_sender(core_->getHandle());
  if (thread_.joinable()) thread_.join();
}
