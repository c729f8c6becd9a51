#pragma once

#include "XorshiftGenerator.h"

namespace grilltimer {

/** A multiplier that starts at 1 and interpolates to random values over random durations. */
class RandomModulator {
 public:
  RandomModulator(ValueRange valueRange, ValueRange durationRangeSeconds)
      : valueRange_(valueRange), durationRangeSeconds_(durationRangeSeconds) {}

  /** Advances by `elapsedSeconds` and returns the new value. */
  float advanceValue(float elapsedSeconds, XorshiftGenerator& generator) {
    if (remainingSeconds_ < elapsedSeconds) {
      targetValue_ = generator.drawLogUniform(valueRange_);
      remainingSeconds_ = generator.drawLogUniform(durationRangeSeconds_);
    }
    value_ += (targetValue_ - value_) * elapsedSeconds / remainingSeconds_;
    remainingSeconds_ -= elapsedSeconds;
    return value_;
  }

 private:
  ValueRange valueRange_;
  ValueRange durationRangeSeconds_;
  float value_ = 1.0f;
  float targetValue_ = 1.0f;
  float remainingSeconds_ = 0.0f;
};

}  // namespace grilltimer
