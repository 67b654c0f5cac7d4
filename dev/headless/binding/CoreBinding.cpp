#include "CoreBinding.h"

#include <array>
#include <string>
#include <vector>

namespace {

float readFloat(Napi::Value value) {
  return value.As<Napi::Number>().FloatValue();
}

std::vector<std::string> readStrings(Napi::Array array) {
  std::vector<std::string> strings;
  for (uint32_t index = 0; index < array.Length(); index++) {
    strings.push_back(array.Get(index).As<Napi::String>());
  }
  return strings;
}

std::vector<const char*> getPointers(const std::vector<std::string>& strings) {
  std::vector<const char*> pointers;
  pointers.reserve(strings.size());
  for (const std::string& string : strings) pointers.push_back(string.c_str());
  return pointers;
}

}  // namespace

Napi::Function CoreBinding::defineClass(Napi::Env env) {
  return DefineClass(env, "NativeCore",
                     {
                         InstanceMethod("takeFrame", &CoreBinding::takeFrame),
                         InstanceMethod("getFlushedRevision", &CoreBinding::getFlushedRevision),
                         InstanceMethod("setSocketOpen", &CoreBinding::setSocketOpen),
                         InstanceMethod("receiveFrame", &CoreBinding::receiveFrame),
                         InstanceMethod("setTalkTargets", &CoreBinding::setTalkTargets),
                         InstanceMethod("clearTalkTargets", &CoreBinding::clearTalkTargets),
                         InstanceMethod("setCaptureSettings", &CoreBinding::setCaptureSettings),
                         InstanceMethod("setPlaybackMix", &CoreBinding::setPlaybackMix),
                         InstanceMethod("playTones", &CoreBinding::playTones),
                         InstanceMethod("getMicrophoneLevelDb", &CoreBinding::getMicrophoneLevelDb),
                         InstanceMethod("getLineLevelDb", &CoreBinding::getLineLevelDb),
                         InstanceMethod("getStatistics", &CoreBinding::getStatistics),
                     });
}

std::shared_ptr<ClockedCore> CoreBinding::unwrapCore(Napi::Value value) {
  return Unwrap(value.As<Napi::Object>())->core_;
}

CoreBinding::CoreBinding(const Napi::CallbackInfo& info)
    : ObjectWrap(info),
      core_(std::make_shared<ClockedCore>(
          info[0].As<Napi::Object>().Get("isClockSimulated").As<Napi::Boolean>())) {}

Napi::Value CoreBinding::takeFrame(const Napi::CallbackInfo& info) {
  std::array<uint8_t, INTERCOM_MAX_FRAME_BYTES> frame{};
  const size_t byteCount = intercom_take_frame(core_->getHandle(), 0, frame.data());
  if (byteCount == 0) return info.Env().Null();
  return Napi::Buffer<uint8_t>::Copy(info.Env(), frame.data(), byteCount);
}

Napi::Value CoreBinding::getFlushedRevision(const Napi::CallbackInfo& info) {
  return Napi::Number::New(info.Env(), intercom_get_flushed_revision(core_->getHandle()));
}

void CoreBinding::setSocketOpen(const Napi::CallbackInfo& info) {
  intercom_set_socket_open(core_->getHandle(), info[0].As<Napi::Boolean>());
}

void CoreBinding::receiveFrame(const Napi::CallbackInfo& info) {
  const auto frame = info[0].As<Napi::Uint8Array>();
  intercom_receive_frame(core_->getHandle(), frame.Data(), frame.ElementLength());
}

Napi::Value CoreBinding::setTalkTargets(const Napi::CallbackInfo& info) {
  const std::vector<std::string> targets = readStrings(info[0].As<Napi::Array>());
  const uint32_t revision =
      intercom_set_talk_targets(core_->getHandle(), getPointers(targets).data(), targets.size());
  return Napi::Number::New(info.Env(), revision);
}

void CoreBinding::clearTalkTargets(const Napi::CallbackInfo& /*info*/) {
  intercom_clear_talk_targets(core_->getHandle());
}

void CoreBinding::setCaptureSettings(const Napi::CallbackInfo& info) {
  const auto settings = info[0].As<Napi::Object>();
  intercom_set_capture_settings(
      core_->getHandle(),
      {.mic_gain_db = readFloat(settings.Get("micGainDb")),
       .noise_gate_db = readFloat(settings.Get("noiseGateDb")),
       .sidetone_gain = readFloat(settings.Get("sidetoneGain")),
       .transmit_continuously = settings.Get("transmitContinuously").As<Napi::Boolean>()});
}

void CoreBinding::setPlaybackMix(const Napi::CallbackInfo& info) {
  const auto mix = info[0].As<Napi::Object>();
  const auto gainsByLineId = mix.Get("lineGains").As<Napi::Object>();
  const std::vector<std::string> lineIds = readStrings(gainsByLineId.GetPropertyNames());
  std::vector<float> gains;
  gains.reserve(lineIds.size());
  for (const std::string& lineId : lineIds) gains.push_back(readFloat(gainsByLineId.Get(lineId)));
  intercom_set_playback_mix(core_->getHandle(), getPointers(lineIds).data(), gains.data(),
                            lineIds.size(), mix.Get("isMuted").As<Napi::Boolean>());
}

void CoreBinding::playTones(const Napi::CallbackInfo& info) {
  const auto array = info[0].As<Napi::Array>();
  std::vector<IntercomTone> tones;
  for (uint32_t index = 0; index < array.Length(); index++) {
    const auto tone = array.Get(index).As<Napi::Object>();
    tones.push_back({readFloat(tone.Get("frequencyHz")), readFloat(tone.Get("durationMs"))});
  }
  intercom_play_tones(core_->getHandle(), tones.data(), tones.size());
}

Napi::Value CoreBinding::getMicrophoneLevelDb(const Napi::CallbackInfo& info) {
  return Napi::Number::New(info.Env(), intercom_get_microphone_level_db(core_->getHandle()));
}

Napi::Value CoreBinding::getLineLevelDb(const Napi::CallbackInfo& info) {
  const std::string lineId = info[0].As<Napi::String>();
  return Napi::Number::New(info.Env(),
                           intercom_get_line_level_db(core_->getHandle(), lineId.c_str()));
}

Napi::Value CoreBinding::getStatistics(const Napi::CallbackInfo& info) {
  const IntercomStatistics statistics = intercom_get_statistics(core_->getHandle());
  const auto result = Napi::Object::New(info.Env());
  result.Set("sentFrameCount", statistics.sent_frame_count);
  result.Set("unsentFrameCount", statistics.unsent_frame_count);
  result.Set("playedFrameCount", statistics.played_frame_count);
  result.Set("concealedFrameCount", statistics.concealed_frame_count);
  result.Set("discardedFrameCount", statistics.discarded_frame_count);
  result.Set("activeSourceCount", statistics.active_source_count);
  result.Set("bufferDelayMs", statistics.buffer_delay_ms);
  return result;
}
