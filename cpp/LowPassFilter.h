#pragma once

#include <cmath>

namespace grilltimer {

/** Two cascaded one-pole stages: 12 dB per octave above `cutoffHz`. */
class LowPassFilter {
 public:
  LowPassFilter(float cutoffHz, float sampleRate)
      : coefficient_(1.0f - std::exp(-2.0f * static_cast<float>(M_PI) * cutoffHz / sampleRate)) {}

  float filterSample(float input) {
    firstStage_ += coefficient_ * (input - firstStage_);
    secondStage_ += coefficient_ * (firstStage_ - secondStage_);
    return secondStage_;
  }

 private:
  float coefficient_;
  float firstStage_ = 0.0f;
  float secondStage_ = 0.0f;
};

}  // namespace grilltimer
