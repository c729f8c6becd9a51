#include "AllocationCounter.h"

namespace {
thread_local size_t allocationCount = 0;
}

// AddressSanitizer calls this hook for every allocation, from malloc as well as operator new.
extern "C" void __sanitizer_malloc_hook(const volatile void*, size_t) { ++allocationCount; }

size_t getAllocationCount() { return allocationCount; }
