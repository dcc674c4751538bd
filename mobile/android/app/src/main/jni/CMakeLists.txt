cmake_minimum_required(VERSION 3.13)

# React Native loads the app's native library by this name.
project(appmodules)

# A .cpp file in this directory would replace React Native's default OnLoad.cpp.
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

file(GLOB CXX_MODULE_SOURCES CONFIGURE_DEPENDS
  ${CMAKE_CURRENT_SOURCE_DIR}/../../../../../src/native/cpp/*.cpp)
target_sources(${CMAKE_PROJECT_NAME} PRIVATE ${CXX_MODULE_SOURCES})
