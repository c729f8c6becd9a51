BUILD_DIRECTORY := ../build/cpp
CXXFLAGS := -std=c++17 -O2 -I. -Wall -Wextra -Wpedantic -Wshadow -Wconversion -Werror
SANITIZER_FLAGS := -g -fsanitize=address,undefined,float-cast-overflow -fno-sanitize-recover=all
SYNTHESIZER_FILES := GrillSynthesizer.cpp $(wildcard *.h)

.PHONY: test bench sample

test: $(BUILD_DIRECTORY)/test
	$<

bench: $(BUILD_DIRECTORY)/benchmark
	$<

# Requires SoX.
sample: $(BUILD_DIRECTORY)/sample
	$< > $<.f32
	sox -r 48000 -c 1 $<.f32 -b 16 $<.wav
	sox $<.wav -n spectrogram -x 1600 -z 70 -Z -30 -o $<.png

$(BUILD_DIRECTORY)/test: $(wildcard test/*) $(SYNTHESIZER_FILES) | $(BUILD_DIRECTORY)
	$(CXX) $(CXXFLAGS) $(SANITIZER_FLAGS) -pthread $(filter %.cpp,$^) -o $@

$(BUILD_DIRECTORY)/%: tools/%.cpp $(SYNTHESIZER_FILES) | $(BUILD_DIRECTORY)
	$(CXX) $(CXXFLAGS) $(filter %.cpp,$^) -o $@

$(BUILD_DIRECTORY):
	mkdir -p $@
