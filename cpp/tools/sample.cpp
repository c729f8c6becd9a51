// Writes raw 32-bit float mono samples at 48 kHz to standard output: 8 s each of 0, 1, 4 and 12
// items, with a burst at each increase.

#include <cstdio>
#include <cstdlib>
#include <vector>

#include "GrillSynthesizer.h"

int main() {
  constexpr int kSampleRate = 48000;
  constexpr int kSectionFrameCount = 8 * kSampleRate;

  grilltimer::GrillSynthesizer synthesizer(kSampleRate, 1);
  std::vector<float> samples(kSectionFrameCount);

  for (const float itemCount : {0.0f, 1.0f, 4.0f, 12.0f}) {
    synthesizer.setIntensity(itemCount / 12.0f);
    if (itemCount > 0.0f) {
      synthesizer.triggerBurst();
    }
    synthesizer.renderSamples(samples.data(), kSectionFrameCount);
    if (std::fwrite(samples.data(), sizeof(float), samples.size(), stdout) != samples.size()) {
      std::perror("fwrite to stdout failed");
      return EXIT_FAILURE;
    }
  }
}
