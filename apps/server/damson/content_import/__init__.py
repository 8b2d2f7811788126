"""Publishes stores, offers and coupons from CSV files."""
