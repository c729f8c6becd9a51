#pragma once

#include <cmath>
#include <cstdint>

namespace grilltimer {

struct ValueRange {
  float minimum;
  float maximum;
};

/** xorshift64*. A 32-bit state would repeat within an hour at audio rates. */
class XorshiftGenerator {
 public:
  // The odd multiplier spreads small seeds and cannot produce the invalid state 0.
  explicit XorshiftGenerator(uint32_t seed) : state_((seed + 1ULL) * 0x9E3779B97F4A7C15ULL) {}

  /** Uniform in [0, 1). */
  float drawUniform() {
    state_ ^= state_ >> 12;
    state_ ^= state_ << 25;
    state_ ^= state_ >> 27;
    return static_cast<float>((state_ * 0x2545F4914F6CDD1DULL) >> 40) * 0x1p-24f;
  }

  /** Uniform in [-1, 1). */
  float drawNoise() { return 2.0f * drawUniform() - 1.0f; }

  float drawLogUniform(ValueRange range) {
    return range.minimum * std::pow(range.maximum / range.minimum, drawUniform());
  }

  /** Exponentially distributed with mean 1. */
  float drawExponential() { return -std::log(1.0f - drawUniform()); }

 private:
  uint64_t state_;
};

}  // namespace grilltimer
