#pragma once

#include <algorithm>
#include <cmath>

namespace grilltimer {

/**
 * A trapezoidal state-variable band-pass filter. Uniform white noise in [-1, 1) yields an RMS level
 * of 1 for every `centerHz`, `qualityFactor` and `sampleRate`.
 */
class BandPassFilter {
 public:
  BandPassFilter() = default;

  BandPassFilter(float centerHz, float qualityFactor, float sampleRate) {
    constexpr float kWhiteNoiseVariance = 1.0f / 3.0f;
    // tan() diverges at the Nyquist frequency, which is 4 kHz at the minimum `sampleRate`.
    constexpr float kMaximumNormalizedFrequency = 0.4f;

    const float normalizedFrequency = std::min(centerHz / sampleRate, kMaximumNormalizedFrequency);
    integratorGain_ = std::tan(static_cast<float>(M_PI) * normalizedFrequency);
    feedbackGain_ = 1.0f / (1.0f + integratorGain_ * (integratorGain_ + 1.0f / qualityFactor));
    const float powerGain = integratorGain_ * feedbackGain_ * qualityFactor;
    inputGain_ = 1.0f / std::sqrt(kWhiteNoiseVariance * powerGain);
  }

  float filterSample(float noise) {
    const float input = inputGain_ * noise;
    const float output = feedbackGain_ * (bandState_ + integratorGain_ * (input - lowState_));
    bandState_ = 2.0f * output - bandState_;
    lowState_ += 2.0f * integratorGain_ * output;
    return output;
  }

 private:
  float integratorGain_ = 0.0f;
  float feedbackGain_ = 0.0f;
  float inputGain_ = 0.0f;
  float bandState_ = 0.0f;
  float lowState_ = 0.0f;
};

}  // namespace grilltimer
