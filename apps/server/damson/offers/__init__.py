"""Price reductions."""
