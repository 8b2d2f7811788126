"""Runs the server as production does, for the fault tests and the benchmarks."""
