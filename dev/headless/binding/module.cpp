#include <napi.h>

#include "CoreBinding.h"
#include "DeviceBinding.h"
#include "SenderBinding.h"

namespace {

Napi::Object initializeModule(Napi::Env env, Napi::Object exports) {
  exports.Set("NativeCore", CoreBinding::defineClass(env));
  exports.Set("NativeDevice", DeviceBinding::defineClass(env));
  exports.Set("NativeSender", SenderBinding::defineClass(env));
  return exports;
}

}  // namespace

NODE_API_MODULE(intercom_binding, initializeModule)
