#pragma once

#include <cstddef>

/** The number of heap allocations that the calling thread has made. Requires AddressSanitizer. */
size_t getAllocationCount();
