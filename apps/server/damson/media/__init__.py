"""Image storage and delivery."""
