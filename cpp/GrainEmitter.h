#pragma once

#include <array>
#include <cmath>
#include <cstddef>

#include "BandPassFilter.h"
#include "XorshiftGenerator.h"

namespace grilltimer {

/** The distributions from which each grain's parameters are drawn. */
struct GrainParameters {
  ValueRange centerHz;
  ValueRange qualityFactor;
  /** Time constant of the exponential decay. */
  ValueRange decaySeconds;
  ValueRange amplitude;
};

/** Emits grains (decaying bursts of band-pass noise) as a Poisson process with a variable rate. */
class GrainEmitter {
 public:
  GrainEmitter(const GrainParameters& parameters, float sampleRate)
      : parameters_(parameters), sampleRate_(sampleRate) {}

  void setRate(float grainsPerSecond) { grainsPerFrame_ = grainsPerSecond / sampleRate_; }

  /** `noise` is the white noise sample that excites the active grains. */
  float renderSample(float noise, XorshiftGenerator& generator) {
    remainingInterval_ -= grainsPerFrame_;
    if (remainingInterval_ < 0.0f) {
      remainingInterval_ = generator.drawExponential();
      startGrain(generator);
    }

    float sum = 0.0f;
    size_t index = 0;
    while (index < activeCount_) {
      Grain& grain = grains_[index];
      sum += grain.amplitude * grain.filter.filterSample(noise);
      grain.amplitude *= grain.decayFactor;
      if (grain.amplitude < kInaudibleAmplitude) {
        grain = grains_[--activeCount_];
      } else {
        ++index;
      }
    }
    return sum;
  }

 private:
  static constexpr float kInaudibleAmplitude = 0.001f;

  struct Grain {
    BandPassFilter filter;
    float amplitude = 0.0f;
    float decayFactor = 0.0f;
  };

  void startGrain(XorshiftGenerator& generator) {
    if (activeCount_ == grains_.size()) {
      return;
    }
    const float centerHz = generator.drawLogUniform(parameters_.centerHz);
    const float qualityFactor = generator.drawLogUniform(parameters_.qualityFactor);
    const float decaySeconds = generator.drawLogUniform(parameters_.decaySeconds);
    // Two nested draws give many quiet grains and few loud ones. Similar amplitudes would sum to
    // stationary noise.
    const float amplitudeLimit = generator.drawLogUniform(parameters_.amplitude);

    Grain& grain = grains_[activeCount_++];
    grain.filter = BandPassFilter(centerHz, qualityFactor, sampleRate_);
    grain.amplitude = generator.drawLogUniform({parameters_.amplitude.minimum, amplitudeLimit});
    grain.decayFactor = std::exp(-1.0f / (decaySeconds * sampleRate_));
  }

  GrainParameters parameters_;
  float sampleRate_;
  float grainsPerFrame_ = 0.0f;
  /** Time until the next grain, in units of the mean interval, so rate changes apply at once. */
  float remainingInterval_ = 1.0f;
  /** The first `activeCount_` elements are active. */
  std::array<Grain, 32> grains_;
  size_t activeCount_ = 0;
};

}  // namespace grilltimer
