"""Notifications about campaigns and expiring coupons."""
