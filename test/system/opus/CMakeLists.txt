cmake_minimum_required(VERSION 3.13)
project(Transcode CXX)

# In an Android build these two are React Native's libraries. Their headers are enough to compile.
set(COMMON ${ROOT}/node_modules/react-native/ReactCommon)
add_library(jsi INTERFACE)
target_include_directories(jsi SYSTEM INTERFACE ${COMMON}/jsi)
add_library(reactnative INTERFACE)
target_include_directories(reactnative SYSTEM INTERFACE
  ${COMMON} ${COMMON}/callinvoker ${COMMON}/react/nativemodule/core)
target_compile_options(reactnative INTERFACE -DNDEBUG -Wall -Wextra -Werror)

add_subdirectory(${ROOT}/apps/mobile/modules/opus/android module)

add_executable(transcode transcode.cpp)
target_link_libraries(transcode react_codegen_OpusModule)
