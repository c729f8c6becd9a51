#include <atomic>
#include <cassert>
#include <cmath>
#include <cstdio>
#include <thread>
#include <vector>

#include "AllocationCounter.h"
#include "GrillSynthesizer.h"
#include "SignalStatistics.h"

namespace {

using grilltimer::GrillSynthesizer;

constexpr int kSampleRate = 48000;
constexpr uint32_t kSeed = 7;

Signal renderSeconds(GrillSynthesizer& synthesizer, double seconds, int sampleRate = kSampleRate) {
  Signal signal(static_cast<size_t>(seconds * sampleRate));
  synthesizer.renderSamples(signal.data(), static_cast<int>(signal.size()));
  return signal;
}

Signal renderAtIntensity(float intensity, double seconds, int sampleRate = kSampleRate) {
  GrillSynthesizer synthesizer(sampleRate, kSeed);
  synthesizer.setIntensity(intensity);
  // Discard the ramp from intensity 0.
  renderSeconds(synthesizer, 1, sampleRate);
  return renderSeconds(synthesizer, seconds, sampleRate);
}

void testRepeatedBurstsAtFullIntensityDoNotClip() {
  GrillSynthesizer synthesizer(kSampleRate, kSeed);
  synthesizer.setIntensity(1);
  for (int burstIndex = 0; burstIndex < 300; ++burstIndex) {
    synthesizer.triggerBurst();
    assert(isPeakBelow(renderSeconds(synthesizer, 0.1), 0.95f));
  }
}

void testLevelRisesWithItemCount() {
  double previousDbfs = computeRmsDbfs(renderAtIntensity(0, 30));
  for (const float itemCount : {1.0f, 2.0f, 4.0f, 8.0f, 12.0f}) {
    const double levelDbfs = computeRmsDbfs(renderAtIntensity(itemCount / 12, 30));
    assert(levelDbfs > previousDbfs + 1);
    previousDbfs = levelDbfs;
  }
}

void testZeroIntensityIsQuietButNotSilent() {
  const double levelDbfs = computeRmsDbfs(renderAtIntensity(0, 10));
  assert(levelDbfs > -55 && levelDbfs < -40);
}

void testFullIntensityIsMoreImpulsiveThanGaussianNoise() {
  assert(computeKurtosis(renderAtIntensity(1, 10)) > 6);
}

void testOneSecondSegmentsAreUncorrelated() {
  GrillSynthesizer synthesizer(kSampleRate, kSeed);
  synthesizer.setIntensity(0.5f);
  std::vector<Signal> previousSignals;
  for (int second = 0; second < 30; ++second) {
    const Signal signal = renderSeconds(synthesizer, 1);
    for (const Signal& previousSignal : previousSignals) {
      assert(std::abs(computeCorrelation(signal, previousSignal)) < 0.1);
    }
    previousSignals.push_back(signal);
  }
}

void testDifferentSeedsAreUncorrelated() {
  GrillSynthesizer first(kSampleRate, 0);
  GrillSynthesizer second(kSampleRate, UINT32_MAX);
  assert(std::abs(computeCorrelation(renderSeconds(first, 5), renderSeconds(second, 5))) < 0.1);
}

void testOutputIsIndependentOfBufferSize() {
  GrillSynthesizer reference(kSampleRate, kSeed);
  GrillSynthesizer synthesizer(kSampleRate, kSeed);
  Signal signal(kSampleRate);
  for (float& sample : signal) {
    synthesizer.renderSamples(&sample, 1);
  }
  assert(signal == renderSeconds(reference, 1));
}

void testBurstRaisesLevel() {
  for (const float intensity : {0.0f, 1.0f}) {
    GrillSynthesizer synthesizer(kSampleRate, kSeed);
    synthesizer.setIntensity(intensity);
    const double baselineDbfs = computeRmsDbfs(renderSeconds(synthesizer, 10));
    synthesizer.triggerBurst();
    assert(computeRmsDbfs(renderSeconds(synthesizer, 0.5)) > baselineDbfs + 6);
  }
}

void testBurstDecaysWithinThreeSeconds() {
  GrillSynthesizer synthesizer(kSampleRate, kSeed);
  const double baselineDbfs = computeRmsDbfs(renderSeconds(synthesizer, 10));
  synthesizer.triggerBurst();
  renderSeconds(synthesizer, 3);
  assert(computeRmsDbfs(renderSeconds(synthesizer, 3)) < baselineDbfs + 3);
}

void testIntensityChangeIsSmoothed() {
  GrillSynthesizer synthesizer(kSampleRate, kSeed);
  synthesizer.setIntensity(1);
  const double initialDbfs = computeRmsDbfs(renderSeconds(synthesizer, 0.2));
  assert(initialDbfs < computeRmsDbfs(renderSeconds(synthesizer, 10)) - 6);
}

void testIntensityAboveOneIsClamped() {
  for (const float intensity : {1.5f, INFINITY}) {
    assert(renderAtIntensity(intensity, 1) == renderAtIntensity(1, 1));
  }
}

void testNegativeOrNanIntensityIsClampedToZero() {
  for (const float intensity : {-1.0f, -INFINITY, NAN}) {
    assert(renderAtIntensity(intensity, 1) == renderAtIntensity(0, 1));
  }
}

void testLevelIsSimilarAcrossSampleRates() {
  const double expectedDbfs = computeRmsDbfs(renderAtIntensity(1, 20));
  for (const int sampleRate : {8000, 16000, 22050, 44100, 96000, 192000}) {
    assert(std::abs(computeRmsDbfs(renderAtIntensity(1, 20, sampleRate)) - expectedDbfs) < 4);
  }
}

void testInvalidSampleRateProducesBoundedOutput() {
  for (const float sampleRate : {0.0f, -48000.0f, INFINITY, NAN}) {
    GrillSynthesizer synthesizer(sampleRate, kSeed);
    synthesizer.triggerBurst();
    assert(isPeakBelow(renderSeconds(synthesizer, 1), 0.95f));
  }
}

void testNonPositiveFrameCountWritesNothing() {
  GrillSynthesizer synthesizer(kSampleRate, kSeed);
  float sentinel = 2;
  synthesizer.renderSamples(&sentinel, 0);
  synthesizer.renderSamples(&sentinel, -1);
  assert(sentinel == 2);
}

void testAllocationCounterDetectsAllocation() {
  const size_t initialCount = getAllocationCount();
  renderAtIntensity(0, 1);
  assert(getAllocationCount() > initialCount);
}

void testRenderDoesNotAllocate() {
  GrillSynthesizer synthesizer(kSampleRate, kSeed);
  Signal signal(5 * kSampleRate);
  synthesizer.setIntensity(1);
  synthesizer.triggerBurst();

  const size_t initialCount = getAllocationCount();
  synthesizer.renderSamples(signal.data(), 5 * kSampleRate);
  assert(getAllocationCount() == initialCount);
}

void testConcurrentControlProducesBoundedOutput() {
  GrillSynthesizer synthesizer(kSampleRate, kSeed);
  std::atomic<bool> isRendering{true};
  std::thread controlThread([&] {
    while (isRendering) {
      synthesizer.setIntensity(1);
      synthesizer.triggerBurst();
      synthesizer.setIntensity(0);
    }
  });
  const Signal signal = renderSeconds(synthesizer, 3);
  isRendering = false;
  controlThread.join();
  assert(isPeakBelow(signal, 1));
}

}  // namespace

#define RUN_TEST(test) (test(), std::puts("PASS " #test))

int main() {
  RUN_TEST(testRepeatedBurstsAtFullIntensityDoNotClip);
  RUN_TEST(testLevelRisesWithItemCount);
  RUN_TEST(testZeroIntensityIsQuietButNotSilent);
  RUN_TEST(testFullIntensityIsMoreImpulsiveThanGaussianNoise);
  RUN_TEST(testOneSecondSegmentsAreUncorrelated);
  RUN_TEST(testDifferentSeedsAreUncorrelated);
  RUN_TEST(testOutputIsIndependentOfBufferSize);
  RUN_TEST(testBurstRaisesLevel);
  RUN_TEST(testBurstDecaysWithinThreeSeconds);
  RUN_TEST(testIntensityChangeIsSmoothed);
  RUN_TEST(testIntensityAboveOneIsClamped);
  RUN_TEST(testNegativeOrNanIntensityIsClampedToZero);
  RUN_TEST(testLevelIsSimilarAcrossSampleRates);
  RUN_TEST(testInvalidSampleRateProducesBoundedOutput);
  RUN_TEST(testNonPositiveFrameCountWritesNothing);
  RUN_TEST(testAllocationCounterDetectsAllocation);
  RUN_TEST(testRenderDoesNotAllocate);
  RUN_TEST(testConcurrentControlProducesBoundedOutput);
}
