cmake_minimum_required(VERSION 3.13)

# React Native loads the library of this name. Add no .cpp file to this directory: it would
# replace React Native's OnLoad.cpp, which registers the native modules.
project(appmodules)
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

get_filename_component(SHARED_CPP_DIR ${CMAKE_CURRENT_SOURCE_DIR}/../../../../../cpp ABSOLUTE)

add_library(grillsynthesizer SHARED
    synthesizer/NativeSynthesizer.cpp
    ${SHARED_CPP_DIR}/GrillSynthesizer.cpp)
target_include_directories(grillsynthesizer PRIVATE ${SHARED_CPP_DIR})
target_compile_features(grillsynthesizer PRIVATE cxx_std_20)
