# Sourced by the scripts that compile Kotlin. .ci/run installs the toolchain at kotlin_prefix.
kotlin_prefix=${SONDA_KOTLIN_PREFIX:-$HOME/.cache/sonda/kotlin}
junit_classpath=/usr/share/java/junit4.jar
kotlin_classpath=$junit_classpath:$kotlin_prefix/libexec/kotlin/lib/kotlin-stdlib.jar

run_kotlin_tool() {
  micromamba run --prefix "$kotlin_prefix" "$@"
}

# Usage: compile_kotlin OUTPUT_DIRECTORY SOURCE...
# The versions match the Gradle build: Kotlin 2.1, and the Java 8 library of API level 26.
compile_kotlin() {
  local output_directory=$1
  shift
  run_kotlin_tool kotlinc "$@" -cp "$junit_classpath" -d "$output_directory" \
    -language-version 2.1 -api-version 2.1 -Xjdk-release=8 -Werror
}
