"""Shared shopping lists."""
