"""Stores and serves the images of offers, coupons, recipes, campaigns and rewards."""
