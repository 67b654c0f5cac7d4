#pragma once

#include <chrono>
#include <cstdint>
#include <memory>

#include "intercom_core.h"

// A core on the monotonic clock, or on a simulated clock that starts at 0.
class ClockedCore {
 public:
  explicit ClockedCore(bool isClockSimulated)
      : core_(isClockSimulated ? intercom_create_with_clock(getTimeNs, this) : intercom_create(),
              intercom_destroy) {}

  IntercomCore* getHandle() const { return core_.get(); }
  void setSimulatedTime(std::chrono::nanoseconds time) { simulatedTime_ = time; }

 private:
  static int64_t getTimeNs(void* context) {
    return static_cast<ClockedCore*>(context)->simulatedTime_.count();
  }

  std::chrono::nanoseconds simulatedTime_{};
  std::unique_ptr<IntercomCore, decltype(&intercom_destroy)> core_;
};
