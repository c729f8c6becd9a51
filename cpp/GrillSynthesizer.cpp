#include "GrillSynthesizer.h"

#include <algorithm>
#include <cmath>

namespace grilltimer {
namespace {

static_assert(std::atomic<float>::is_always_lock_free && std::atomic<bool>::is_always_lock_free,
              "renderSamples() must not lock");

constexpr float kUpdateIntervalSeconds = 0.002f;
constexpr float kIntensityRampSeconds = 1.0f;
constexpr float kBurstAttackSeconds = 0.03f;
constexpr float kBurstReleaseSeconds = 2.2f;

// Order: centerHz, qualityFactor, decaySeconds, amplitude.
constexpr GrainParameters kCrackle{{1400, 6000}, {0.8f, 4}, {0.0003f, 0.002f}, {0.025f, 0.3f}};
constexpr GrainParameters kPop{{450, 1700}, {2, 7}, {0.003f, 0.009f}, {0.04f, 0.2f}};
constexpr GrainParameters kSizzle{{2400, 9500}, {2, 12}, {0.0003f, 0.0016f}, {0.016f, 0.26f}};
constexpr GrainParameters kDrip{{3200, 7000}, {2, 5}, {0.04f, 0.2f}, {0.02f, 0.06f}};

/** Unlike std::clamp, returns `minimum` when `value` is NaN. */
float clampValue(double value, double minimum, double maximum) {
  return static_cast<float>(value > minimum ? std::min(value, maximum) : minimum);
}

/** Moves `value` one update towards `target`, at a slope of 1 per `rampSeconds`. */
float rampValue(float value, float target, float rampSeconds) {
  const float maximumStep = kUpdateIntervalSeconds / rampSeconds;
  return std::clamp(target, value - maximumStep, value + maximumStep);
}

/** Maps any `sample` into (-1, 1), almost linearly at normal levels. */
float limitSample(float sample) { return sample / std::sqrt(1.0f + sample * sample); }

}  // namespace

GrillSynthesizer::GrillSynthesizer(double sampleRate, uint32_t seed)
    : sampleRate_(clampValue(sampleRate, 8000, 384000)),
      generator_(seed),
      flameModulator_({0.6f, 1.5f}, {0.08f, 0.9f}),
      // The wide range groups the crackles into clusters.
      crackleModulator_({0.02f, 10.0f}, {0.04f, 0.6f}),
      slowSizzleModulator_({0.7f, 1.35f}, {0.5f, 2.5f}),
      fastSizzleModulator_({0.4f, 1.9f}, {0.015f, 0.12f}),
      flameBandPass_(170, 0.8f, sampleRate_),
      steamBandPass_(5200, 1.3f, sampleRate_),
      crackleEmitter_(kCrackle, sampleRate_),
      popEmitter_(kPop, sampleRate_),
      sizzleEmitter_(kSizzle, sampleRate_),
      dripEmitter_(kDrip, sampleRate_),
      flameLowPass_(700, sampleRate_),
      outputLowPass_(11000, sampleRate_) {}

void GrillSynthesizer::setIntensity(float intensity) {
  targetIntensity_.store(clampValue(intensity, 0, 1));
}

void GrillSynthesizer::triggerBurst() { isBurstPending_.store(true); }

void GrillSynthesizer::renderSamples(float* output, int frameCount) {
  for (int frameIndex = 0; frameIndex < frameCount; ++frameIndex) {
    // Updates follow the frame counter, so the output does not depend on the buffer size.
    if (framesUntilUpdate_ == 0) {
      framesUntilUpdate_ = static_cast<int>(sampleRate_ * kUpdateIntervalSeconds);
      updateEnvelopes();
      updateLayers();
    }
    --framesUntilUpdate_;
    output[frameIndex] = renderSample();
  }
}

void GrillSynthesizer::updateEnvelopes() {
  intensity_ = rampValue(intensity_, targetIntensity_.load(), kIntensityRampSeconds);

  if (isBurstPending_.exchange(false)) {
    burstTarget_ = 1.0f;
  }
  burstTarget_ = rampValue(burstTarget_, 0.0f, kBurstReleaseSeconds);
  burstEnvelope_ = rampValue(burstEnvelope_, burstTarget_, kBurstAttackSeconds);
}

void GrillSynthesizer::updateLayers() {
  const float flameFactor = flameModulator_.advanceValue(kUpdateIntervalSeconds, generator_);
  const float crackleFactor = crackleModulator_.advanceValue(kUpdateIntervalSeconds, generator_);
  const float slowFactor = slowSizzleModulator_.advanceValue(kUpdateIntervalSeconds, generator_);
  const float fastFactor = fastSizzleModulator_.advanceValue(kUpdateIntervalSeconds, generator_);

  // The cube approximates an exponential decay but reaches exactly 0.
  const float burstLevel = burstEnvelope_ * burstEnvelope_ * burstEnvelope_;
  // With a linear rate, the grains of a single item would be heard as isolated clicks.
  const float foodLevel = std::sqrt(intensity_);

  flameGain_ = (0.0045f + 0.008f * foodLevel + 0.06f * burstLevel * burstLevel) * flameFactor;
  steamGain_ = (0.007f * foodLevel + 0.05f * burstLevel) * slowFactor * std::sqrt(fastFactor);
  sizzleGain_ = 0.3f + 0.7f * foodLevel + 0.8f * burstLevel;

  crackleEmitter_.setRate((7.0f + 4.0f * foodLevel + 25.0f * burstLevel) * crackleFactor);
  popEmitter_.setRate(0.5f + 1.0f * foodLevel + 5.0f * burstLevel);
  sizzleEmitter_.setRate((1000.0f * foodLevel + 1500.0f * burstLevel) * slowFactor * fastFactor);
  dripEmitter_.setRate(1.1f * foodLevel + 5.0f * burstLevel);
}

float GrillSynthesizer::renderSample() {
  const float noise = generator_.drawNoise();
  float sum = flameGain_ * flameLowPass_.filterSample(flameBandPass_.filterSample(noise));
  sum += steamGain_ * steamBandPass_.filterSample(noise);
  sum += sizzleGain_ * sizzleEmitter_.renderSample(noise, generator_);
  sum += crackleEmitter_.renderSample(noise, generator_);
  sum += popEmitter_.renderSample(noise, generator_);
  sum += dripEmitter_.renderSample(noise, generator_);
  return limitSample(outputLowPass_.filterSample(sum));
}

}  // namespace grilltimer
