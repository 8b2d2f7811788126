"""Coupons and their activations."""
