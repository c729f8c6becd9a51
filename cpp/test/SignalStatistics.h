#pragma once

#include <algorithm>
#include <cmath>
#include <numeric>
#include <vector>

using Signal = std::vector<float>;

inline double computeMeanProduct(const Signal& first, const Signal& second) {
  return std::inner_product(first.begin(), first.end(), second.begin(), 0.0) /
         static_cast<double>(first.size());
}

inline double computePower(const Signal& signal) { return computeMeanProduct(signal, signal); }

inline double computeRmsDbfs(const Signal& signal) { return 10 * std::log10(computePower(signal)); }

inline double computeCorrelation(const Signal& first, const Signal& second) {
  return computeMeanProduct(first, second) / std::sqrt(computePower(first) * computePower(second));
}

/** 3 for stationary Gaussian noise, and higher for an impulsive signal. */
inline double computeKurtosis(const Signal& signal) {
  Signal squares = signal;
  for (float& sample : squares) {
    sample *= sample;
  }
  return computePower(squares) / std::pow(computePower(signal), 2);
}

/** False if `signal` contains NaN. */
inline bool isPeakBelow(const Signal& signal, float limit) {
  return std::all_of(signal.begin(), signal.end(),
                     [limit](float sample) { return std::abs(sample) < limit; });
}
