# The Node-API binding of the audio core. `npm run build:headless` builds it.
cmake_minimum_required(VERSION 3.22)
project(intercom_binding C CXX)

set(ROOT_DIRECTORY "${CMAKE_CURRENT_SOURCE_DIR}/../../..")
add_subdirectory("${ROOT_DIRECTORY}/modules/intercom-audio/cpp" core)

file(GLOB BINDING_SOURCES CONFIGURE_DEPENDS *.cpp)
add_library(intercom_binding MODULE ${BINDING_SOURCES})
target_include_directories(intercom_binding SYSTEM PRIVATE
  "${ROOT_DIRECTORY}/node_modules/node-addon-api"
  "${ROOT_DIRECTORY}/node_modules/node-api-headers/include")
target_compile_definitions(intercom_binding PRIVATE NAPI_CPP_EXCEPTIONS)
target_compile_options(intercom_binding PRIVATE -O2 -Wall -Wextra)
target_link_libraries(intercom_binding PRIVATE intercom_core)
set_target_properties(intercom_binding PROPERTIES PREFIX "" SUFFIX ".node" UNITY_BUILD ON)
if(APPLE)
  # The node executable provides the Node-API symbols.
  target_link_options(intercom_binding PRIVATE "SHELL:-undefined dynamic_lookup")
endif()
