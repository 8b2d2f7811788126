"""Shoppers, their sign-in, sessions and card."""
