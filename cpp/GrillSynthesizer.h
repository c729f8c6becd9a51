#pragma once

#include <atomic>
#include <cstdint>

#include "BandPassFilter.h"
#include "GrainEmitter.h"
#include "LowPassFilter.h"
#include "RandomModulator.h"
#include "XorshiftGenerator.h"

namespace grilltimer {

/** Synthesizes the ambient sound of a charcoal grill from filtered noise. */
class GrillSynthesizer {
 public:
  /** `sampleRate` is in Hz and is clamped to [8000, 384000]. */
  GrillSynthesizer(double sampleRate, uint32_t seed);

  /**
   * `intensity` 0 is faint coal crackle with no sizzle, and 1 is twelve items. The value is clamped
   * to [0, 1], NaN counts as 0, and changes are smoothed. Callable from any thread.
   */
  void setIntensity(float intensity);

  /** Adds the flare-up and sear of food that is placed or flipped. Callable from any thread. */
  void triggerBurst();

  /**
   * Writes `frameCount` mono samples in (-1, 1) to `output`. Call it from the audio thread only.
   * It neither allocates nor locks.
   */
  void renderSamples(float* output, int frameCount);

 private:
  void updateEnvelopes();
  void updateLayers();
  float renderSample();

  std::atomic<float> targetIntensity_{0.0f};
  std::atomic<bool> isBurstPending_{false};

  // After construction, only the audio thread accesses the members below.
  float sampleRate_;
  XorshiftGenerator generator_;
  int framesUntilUpdate_ = 0;

  float intensity_ = 0.0f;
  float burstTarget_ = 0.0f;
  float burstEnvelope_ = 0.0f;
  float flameGain_ = 0.0f;
  float steamGain_ = 0.0f;
  float sizzleGain_ = 0.0f;

  RandomModulator flameModulator_;
  RandomModulator crackleModulator_;
  RandomModulator slowSizzleModulator_;
  RandomModulator fastSizzleModulator_;

  BandPassFilter flameBandPass_;
  BandPassFilter steamBandPass_;
  GrainEmitter crackleEmitter_;
  GrainEmitter popEmitter_;
  GrainEmitter sizzleEmitter_;
  GrainEmitter dripEmitter_;
  LowPassFilter flameLowPass_;
  LowPassFilter outputLowPass_;
};

}  // namespace grilltimer
