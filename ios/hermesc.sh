#!/bin/sh
# React Native's build phase takes no compiler flags, so .xcode.env names this as the compiler.
# Function names cost 0.4 MB of bytecode, and the source map has them.
exec "$HERMESC" -fstrip-function-names "$@"
