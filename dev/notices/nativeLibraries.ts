/**
 * What the app ships without a licence file in node_modules: the icon font, and the libraries
 * that the Gradle files and podspecs of its dependencies add. `license` is an SPDX identifier.
 */
export const NATIVE_LIBRARIES = [
  {
    name: "AndroidX and Material Components",
    license: "Apache-2.0",
    copyrightHolder: "The Android Open Source Project",
  },
  {
    name: "Apache Commons",
    license: "Apache-2.0",
    copyrightHolder: "The Apache Software Foundation",
  },
  { name: "Boost", license: "BSL-1.0", copyrightHolder: "The Boost authors" },
  { name: "Brotli", license: "MIT", copyrightHolder: "The Brotli Authors" },
  {
    name: "double-conversion",
    license: "BSD-3-Clause",
    copyrightHolder: "The V8 project authors",
  },
  {
    name: "fast_float",
    license: "MIT",
    copyrightHolder: "The fast_float authors",
  },
  {
    name: "fmt",
    license: "MIT",
    copyrightHolder: "Victor Zverovich and {fmt} contributors",
  },
  {
    name: "Folly, fbjni and SoLoader",
    license: "Apache-2.0",
    copyrightHolder: "Meta Platforms, Inc. and affiliates",
  },
  { name: "glog", license: "BSD-3-Clause", copyrightHolder: "Google Inc." },
  {
    name: "Hermes, Yoga and Fresco",
    license: "MIT",
    copyrightHolder: "Meta Platforms, Inc. and affiliates",
  },
  {
    name: "Kotlin",
    license: "Apache-2.0",
    copyrightHolder: "JetBrains s.r.o. and Kotlin contributors",
  },
  {
    name: "Material Design Icons",
    license: "Apache-2.0",
    copyrightHolder: "Pictogrammers",
  },
  {
    name: "MMKV",
    license: "BSD-3-Clause",
    copyrightHolder: "THL A29 Limited, a Tencent company",
  },
  {
    name: "Oboe",
    license: "Apache-2.0",
    copyrightHolder: "The Android Open Source Project",
  },
  {
    name: "OkHttp, Okio and zstd-kmp",
    license: "Apache-2.0",
    copyrightHolder: "Square, Inc.",
  },
  {
    name: "OpenSSL",
    license: "OpenSSL",
    copyrightHolder: "The OpenSSL Project",
  },
  { name: "Pika", license: "MIT", copyrightHolder: "The Pika authors" },
  {
    name: "SocketRocket",
    license: "BSD-3-Clause",
    copyrightHolder: "Facebook, Inc.",
  },
  {
    name: "Zstandard",
    license: "BSD-3-Clause",
    copyrightHolder: "Meta Platforms, Inc. and affiliates",
  },
]
